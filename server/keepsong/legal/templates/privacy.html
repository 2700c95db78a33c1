{% extends "legal.html" %}
{% block heading %}Privacy{% endblock %}
{% block content %}
<p>We use your memories to make your songs and for nothing else. Songs are made on our own servers. We do not sell your data, train models on it, show advertising or use analytics.</p>

<h2>What we store</h2>
<ul>
  <li><strong>Your account:</strong> the identifier and email address that Apple or Google gives us, your notification choice, and when each phone signed in. For Apple accounts, also a token that lets us disconnect Keepsong when you leave.</li>
  <li><strong>Your songs:</strong> the names, dates, stories, lyrics and sound choices that you send, the finished audio, share links, and any reports you make.</li>
  <li><strong>Covers:</strong> a square copy of each picture you upload, without its location or camera details.</li>
  <li><strong>Purchases:</strong> store transaction identifiers, your plan and your credit history. We never see your payment details.</li>
  <li><strong>Notifications:</strong> your phone's push token, if you allow them.</li>
  <li><strong>Abuse prevention:</strong> your IP address, for about a minute after a sign-in attempt. Our logs record requests and errors, but not your stories.</li>
</ul>
<p>Drafts and downloads are kept on your phone. A draft is sent to us on the Review screen so that we can check it and make previews. Preview recordings are deleted within two hours.</p>

<h2>Who else receives it</h2>
<ul>
  <li>Apple or Google handle your sign-in and payments. They also deliver notifications, which contain the song's title.</li>
  <li>Our mail provider delivers the one email that we send: the receipt for deleting your account.</li>
  <li>Anyone with a share link can see that song's title, cover, lyrics and who it is for, and can play and download it. A link works for 30 days or until you turn it off. It never shows your email address or your answers to the story prompts, although lyrics that we write can repeat parts of those answers.</li>
</ul>

<h2>How long we keep it</h2>
<p>A song that you delete disappears at once and is erased after 30 days. Everything else stays until you <a href="/delete-account">delete your account</a>. After that we keep only the store's record of each purchase, no longer linked to you, so that none is counted twice.</p>

<h2>Your rights</h2>
<p>Write to us for a copy of your data, to correct it or to object to how we use it. You can also complain to your data protection authority.</p>
{% endblock %}

{% extends "legal.html" %}
{% block heading %}Terms of use{% endblock %}
{% block content %}
<p>These terms are between you and {{ operator_name }}. By signing in to Keepsong you agree to them. You must be old enough to have your own Apple or Google account.</p>

<h2>Songs</h2>
<p>Keepsong's software writes, sings and mixes each song. The voice is computer-generated and sings in English. A song lasts between two and four minutes. Length, pronunciation, lyrics and sound vary, and we cannot promise an exact result.</p>

<h2>Credits</h2>
<ul>
  <li>Each song, and each new version of a song, uses one credit. Plan credits are used first.</li>
  <li>If a song cannot be finished, its credit comes back automatically. Deleting a song does not return its credit.</li>
  <li>Pack credits never expire while your account is open.</li>
  <li>Plan credits roll over up to your plan's limit, and end when the plan ends.</li>
  <li>Credits have no cash value and cannot be moved to another account.</li>
</ul>

<h2>Payments</h2>
<p>You pay through the App Store or Google Play, at the price shown before you confirm. A plan renews every month until you cancel it in your store's settings. Deleting the app or your account does not cancel it. Ask your store for refunds; we then take back as many credits as that purchase gave you, or as many as you have left.</p>

<h2>Your words and pictures</h2>
<p>What you give us stays yours, and you let us use it only to make, keep and share your songs as you ask. You may keep, play and share the songs you make. Songs made for other people can contain some of the same lines and musical phrases.</p>
<p>Only give us words and pictures that you have the right to use. Threats, hate and explicit sexual content are not allowed. We may refuse or remove such content, and close accounts that keep sending it. You can report a song from its menu in the app.</p>

<h2>Availability</h2>
<p>We work to keep Keepsong running, but it may sometimes be unavailable. Download the songs that you want to keep. Nothing in these terms limits the rights that consumer law gives you.</p>

<h2>Closing your account</h2>
<p>You can <a href="/delete-account">delete your account</a> at any time. Your songs and unused credits go with it.</p>
{% endblock %}

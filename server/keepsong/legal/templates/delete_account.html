{% extends "legal.html" %}
{% block heading %}Delete your account{% endblock %}
{% block content %}
<h2>In the app</h2>
<ol>
  <li>Open Keepsong and go to <strong>Account</strong>.</li>
  <li>Choose <strong>Delete account</strong>.</li>
  <li>Type DELETE and confirm.</li>
</ol>

<h2>Without the app</h2>
<p><a href="mailto:{{ operator_email }}?subject=Delete%20my%20Keepsong%20account">Email us a deletion request</a> from the address that you signed in with. We will confirm with you and then delete the account.</p>

<h2>What is deleted</h2>
<p>Your account, songs, stories, covers, share links, credits and credit history are deleted straight away and cannot be brought back. We keep your email address only until your receipt is sent, and for seven days at most. Copies in our backups go when those backups are replaced.</p>
<p>We keep the store's records of each purchase, with nothing that links them to you, so that no purchase is counted twice.</p>

<h2>Your subscription continues</h2>
<p>Deleting your account does not cancel a plan. Cancel it in the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or on <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.</p>
{% endblock %}

{% extends "base.html" %}

{% block title %}{{ text.heading }} · Keepsong{% endblock %}

{% block head %}
<meta name="robots" content="noindex, nofollow">
<link rel="stylesheet" href="/static/gift.css">
{% endblock %}

{% block body %}
<main class="unavailable">
  <div class="record"></div>
  <h1>{{ text.heading }}</h1>
  <p>{{ text.message }}</p>
</main>
{% endblock %}

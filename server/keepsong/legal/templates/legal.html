{% extends "base.html" %}
{% block title %}{{ self.heading() }} · Keepsong{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/legal.css">{% endblock %}
{% block body %}
<main>
  <h1>{% block heading %}{% endblock %}</h1>
  {% block content %}{% endblock %}
  <h2>Contact</h2>
  <p>
    Keepsong is run by {{ operator_name }}. Write to
    <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.
  </p>
</main>
<footer>
  <nav aria-label="Legal">
    <a href="/terms">Terms</a>
    <a href="/privacy">Privacy</a>
    <a href="/delete-account">Delete your account</a>
  </nav>
</footer>
{% endblock %}

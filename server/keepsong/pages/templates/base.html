<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#000000">
    <title>{% block title %}{% endblock %}</title>
    <link rel="icon" href="/static/logo.svg">
    <link rel="stylesheet" href="/static/base.css">
    {% block head %}{% endblock %}
  </head>
  <body class="{% block body_class %}{% endblock %}">
    <header class="wordmark"><img src="/static/logo.svg" alt="" width="24" height="24">Keepsong</header>
    {% block body %}{% endblock %}
  </body>
</html>

{% extends "base.html" %}

{% block title %}{{ title }}{% if dedication %} · {{ dedication }}{% endif %}{% endblock %}

{% block head %}
<meta name="robots" content="noindex, nofollow">
<meta property="og:site_name" content="Keepsong">
<meta property="og:type" content="music.song">
<meta property="og:title" content="{{ self.title() }}">
<meta property="og:description" content="{{ greeting }}. Open it to listen.">
<meta property="og:url" content="{{ url }}">
<meta property="og:image" content="{{ url }}/cover">
<meta property="og:image:type" content="image/jpeg">
<meta property="og:audio" content="{{ url }}/audio">
<meta property="og:audio:type" content="audio/mp4">
<meta property="music:duration" content="{{ duration_seconds }}">
<meta name="twitter:card" content="summary">
<link rel="stylesheet" href="/static/gift.css">
<link rel="stylesheet" href="/static/gift-player.css">
<script src="/static/gift.js" type="module"></script>
{% endblock %}

{% block body_class %}gift {{ occasion }}{% endblock %}

{% block body %}
<div class="backdrop"><img src="{{ path }}/cover" alt=""></div>
<main class="columns">
  <div class="song">
    <p class="greeting">{{ greeting }}</p>
    <h1 class="{{ 'long' if (dedication or title) | length > 24 else '' }}">{{ dedication or title }}</h1>

    <div class="sleeve">
      <div class="record"></div>
      <img class="cover" src="{{ path }}/cover" alt="The song's cover" width="1024" height="1024">
    </div>

    <section class="player" aria-label="Player">
      <button class="play" type="button" aria-label="Play" hidden>
        <svg viewBox="0 0 24 24" aria-hidden="true">
          <path class="play-icon" d="M8 5v14l11.5-7z"/>
          <path class="pause-icon" d="M7 5.5h2.5v13H7zM14.5 5.5H17v13h-2.5z"/>
        </svg>
      </button>
      <div class="track">
        <p class="track-title"><bdi>{{ title }}</bdi></p>
        <audio src="{{ path }}/audio" preload="metadata" controls></audio>
        <div class="timeline" hidden>
          <span class="position" aria-hidden="true"></span>
          <input class="seek" type="range" aria-label="Position" max="{{ duration_seconds }}" value="0" autocomplete="off">
          <span class="duration" aria-hidden="true"></span>
        </div>
        <p class="failure" role="alert" hidden>That didn't play. Check your connection and try again.</p>
      </div>
    </section>

    <a class="download" href="{{ path }}/download">
      <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 4v11m-5-4 5 5 5-5M5 20h14"/></svg>
      Download to keep
    </a>
    <p class="expiry">This page is open until {{ expires_at.day }} {{ expires_at.strftime("%B %Y") }}.</p>
  </div>

  <section class="lyrics" aria-labelledby="lyrics-heading">
    <h2 id="lyrics-heading">Lyrics</h2>
    {% for _, section_lines in lines | groupby("section_index") %}
    <div class="stanza">
      {% for line in section_lines %}
      <p class="line">
        {% for word in line.words %}
        <span data-start="{{ word.start_sec | round(2) }}" data-end="{{ word.end_sec | round(2) }}">{{ word.text }}</span>
        {% endfor %}
      </p>
      {% endfor %}
    </div>
    {% endfor %}
    <p class="colophon">Made with Keepsong. The music and the voice are computer-generated.</p>
  </section>
</main>
{% endblock %}

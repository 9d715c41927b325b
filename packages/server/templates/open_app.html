{% extends "base.html" %}

{% block title %}{{ heading }}{% endblock %}

{% block head %}
<meta property="og:site_name" content="Hanewa">
<meta property="og:title" content="{{ heading }}">
<meta property="og:description" content="{{ explanation }}">
{% endblock %}

{% block style %}
.card { padding: 24px 20px; text-align: center; }
.code { padding: 12px; border-radius: 14px; background: var(--inset); font-size: 28px; font-weight: 700; letter-spacing: 4px; user-select: all; }
.stores { display: flex; gap: 12px; }
{% endblock %}

{% block content %}
<section class="card">
  <h1>{{ heading }}</h1>
  <p class="secondary">{{ explanation }}</p>
  {% if let Some(invite_code) = invite_code %}<p class="code">{{ invite_code }}</p>{% endif %}
  <a class="button primary" href="hanewa://{{ app_path }}">{{ language.select("アプリで開く", "Open in Hanewa") }}</a>
</section>
{% if stores.app_store_url.is_some() || stores.play_store_url.is_some() %}
<section class="card">
  <p class="secondary">{{ language.select("アプリをお持ちでない方はこちら", "Don't have the app yet?") }}</p>
  <div class="stores">
    {% if let Some(url) = stores.app_store_url %}<a class="button" href="{{ url }}">App Store</a>{% endif %}
    {% if let Some(url) = stores.play_store_url %}<a class="button" href="{{ url }}">Google Play</a>{% endif %}
  </div>
</section>
{% endif %}
{% endblock %}

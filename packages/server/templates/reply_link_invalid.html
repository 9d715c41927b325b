{% extends "base.html" %}

{% block title %}{{ language.select("リンクが無効です", "Link not valid") }}{% endblock %}

{% block content %}
<section class="card">
  <h1>{{ language.select("このリンクは使えません", "This link no longer works") }}</h1>
  <p class="secondary">{{ language.select("クラブの幹事に、新しいリンクを送ってもらってください。アプリで参加済みの方は、アプリから回答できます。", "Ask your club's organiser for a new one. If you have joined in the app, reply there.") }}</p>
</section>
{% endblock %}

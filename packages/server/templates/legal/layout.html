{% extends "base.html" %}

{% block style %}
ul { margin: 0 0 12px; padding-left: 20px; }
li { margin-bottom: 4px; }
address { font-style: normal; }
{% endblock %}

{% block content %}
<article class="card">
  {% block document %}{% endblock %}
  <h2>{{ language.select("運営者・お問い合わせ", "Operator and contact") }}</h2>
  <address>
    {{ operator.operator_name }}<br>
    {{ operator.operator_address }}<br>
    <a href="mailto:{{ operator.operator_email }}">{{ operator.operator_email }}</a>
  </address>
</article>
<a class="button" href="?lang={{ language.select("en", "ja") }}" lang="{{ language.select("en", "ja") }}">{{ language.select("English", "日本語") }}</a>
{% endblock %}

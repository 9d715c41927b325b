{% extends "legal/layout.html" %}

{% block title %}{{ language.select("プライバシーポリシー", "Privacy policy") }}{% endblock %}

{% block document %}
{% match language %}
{% when Language::Ja %}{% include "legal/privacy.ja.html" %}
{% when Language::En %}{% include "legal/privacy.en.html" %}
{% endmatch %}
{% endblock %}

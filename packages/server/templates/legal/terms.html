{% extends "legal/layout.html" %}

{% block title %}{{ language.select("利用規約", "Terms of use") }}{% endblock %}

{% block document %}
{% match language %}
{% when Language::Ja %}{% include "legal/terms.ja.html" %}
{% when Language::En %}{% include "legal/terms.en.html" %}
{% endmatch %}
{% endblock %}

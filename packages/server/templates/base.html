<!doctype html>
<html lang="{{ language.select("ja", "en") }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>{% block title %}{% endblock %} | {{ language.select("はねわ", "Hanewa") }}</title>
<style>{% include "base.css" %}{% block style %}{% endblock %}</style>
{% block head %}{% endblock %}
</head>
<body>
<header class="brand">{{ language.select("はねわ", "Hanewa") }}</header>
<main>{% block content %}{% endblock %}</main>
<footer>
  <a href="/terms?lang={{ language.select("ja", "en") }}">{{ language.select("利用規約", "Terms") }}</a>
  <a href="/privacy?lang={{ language.select("ja", "en") }}">{{ language.select("プライバシーポリシー", "Privacy") }}</a>
</footer>
</body>
</html>

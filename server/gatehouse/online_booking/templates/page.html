<!doctype html>
<html lang="{{ localizer.language }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
{% if is_private %}
<meta name="robots" content="noindex">
{% endif %}
<title>{% block title %}{% endblock %}{% if location %} · {{ location.name }}{% endif %}</title>
<link rel="icon" href="data:,">
<style>
body { box-sizing: border-box; min-height: 100vh; margin: 0; padding: 8px 8px 40px; background: linear-gradient({{ theme.SURFACE }}, {{ colors.accent_container }} 38%, {{ colors.accent }} 180%); color: {{ theme.TEXT_PRIMARY }}; font: 15px/1.5 Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
header { display: flex; align-items: center; justify-content: center; gap: 12px; padding: 12px 8px 16px; }
header img { max-width: 120px; height: 44px; object-fit: contain; }
h1, h2 { margin: 0; color: {{ theme.TEXT_HEADING }}; font-size: 22px; font-weight: 800; line-height: 1.25; }
.card { display: grid; gap: 14px; box-sizing: border-box; max-width: 440px; margin: 0 auto; padding: 28px 20px; border-radius: 20px; background: {{ theme.SURFACE }}; box-shadow: 0 2px 8px rgb(15 23 42 / 10%); text-align: center; }
.card p { margin: 0; }
.emblem { justify-self: center; overflow: visible; width: 32px; height: 32px; padding: 20px; border-radius: 50%; background: {{ colors.accent_container }}; color: {{ colors.accent_text }}; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.emblem.paid { background: {{ theme.SUCCESS_CONTAINER }}; color: {{ theme.SUCCESS }}; }
.emblem.failed { background: {{ theme.ERROR_CONTAINER }}; color: {{ theme.ERROR_TEXT }}; }
.amount { color: {{ colors.accent_text }}; font-size: 36px; font-weight: 800; }
.amount.paid { color: {{ theme.SUCCESS }}; }
.button { padding: 14px; border-radius: 12px; background: {{ colors.primary }}; color: {{ colors.on_primary }}; font-size: 16px; font-weight: 700; text-decoration: none; }
.button:active { opacity: 0.8; }
footer { padding: 20px 16px 0; font-size: 13px; text-align: center; white-space: pre-line; }
.note { color: {{ theme.TEXT_SECONDARY }}; font-size: 13px; }
</style>
</head>
<body>
<header>
{% if location %}
{% if logo_url %}
<img src="{{ logo_url }}" alt="">
{% endif %}
<h1>{{ location.name }}</h1>
{% endif %}
</header>
<main>
{% block content %}{% endblock %}
</main>
{% if location and location.address %}
<footer>{{ location.address }}</footer>
{% endif %}
</body>
</html>

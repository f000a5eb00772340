{% macro render_emblem(name) %}
{% set circle = "M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20" %}
{% set clock = circle ~ "M12 6v6l4 2" %}
{% set alert = circle ~ "M12 7v6M12 16.5v.5" %}
{% set paths = {
  "ready": "M3 4h18a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H3a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2M1 10h22",
  "waiting": clock,
  "failed": alert,
  "paid": "M20 6 9 17l-5-5",
  "expired": clock,
  "unavailable": alert,
} %}
<svg class="emblem {{ name }}" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ paths[name] }}"/></svg>
{% endmacro %}

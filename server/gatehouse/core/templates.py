"""Jinja templates, named "<domain>/templates/<file>". HTML files are auto-escaped."""

from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from gatehouse.core import theme
from gatehouse.core.localization import PACKAGE_DIRECTORY, Localizer

environment = Environment(
    loader=FileSystemLoader(PACKAGE_DIRECTORY),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_name: str, localizer: Localizer, **variables: object) -> str:
    return environment.get_template(template_name).render(
        theme=theme, localizer=localizer, t=localizer.translate_text, **variables
    )

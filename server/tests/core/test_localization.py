from gatehouse.core.localization import PACKAGE_DIRECTORY, load_messages


def test_every_message_exists_in_english_and_french():
    domains = [path.parent.name for path in PACKAGE_DIRECTORY.glob("*/messages.toml")]

    languages = {tuple(texts) for domain in domains for texts in load_messages(domain).values()}

    assert languages == {("en", "fr")}

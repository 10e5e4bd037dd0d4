import logging


def configure_dev_logging() -> None:
    """Print only mail and problems, as plain text, so that a sign-in code is easy to find."""
    logging.basicConfig(level=logging.WARNING, format="%(levelname)s %(name)s: %(message)s")
    logging.getLogger("dev").setLevel(logging.INFO)

"""Prints the OpenAPI document: `python -m spoorline.openapi`."""

import json

from spoorline.api import create_api


def render_openapi() -> str:
    return json.dumps(create_api().openapi(), indent=2)


if __name__ == "__main__":
    print(render_openapi())

from io import BytesIO
from typing import Any

from PIL import Image


def build_image(
    size: tuple[int, int] = (64, 48), image_format: str = "JPEG", mode: str = "RGB", **options: Any
) -> bytes:
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()

from io import BytesIO

from PIL import Image, ImageOps

from spoorline import limits
from spoorline.errors import InvalidInputError, TooLargeError

STORED_SIZE_PX = 1024
JPEG_QUALITY = 85
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")


def encode_photo(data: bytes) -> bytes:
    """Returns an upright JPEG of at most `STORED_SIZE_PX` a side, without metadata."""
    if len(data) > limits.MAX_PHOTO_BYTES:
        raise TooLargeError("A photo can be at most 10 MB.", field="file")
    try:
        image = _decode_image(data)
    except Image.DecompressionBombError as error:
        raise TooLargeError("A photo can have at most 50 megapixels.", field="file") from error
    except Exception as error:  # Pillow has no common error class for corrupt input.
        raise InvalidInputError(
            "That file isn't a JPEG, PNG or WebP picture.", code="invalid_image", field="file"
        ) from error
    # A new image has no EXIF, comment or other metadata, and flattens transparency to white.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_image(data: bytes) -> Image.Image:
    with Image.open(BytesIO(data), formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > limits.MAX_PHOTO_PIXELS:
            raise Image.DecompressionBombError(f"size {image.size} exceeds MAX_PHOTO_PIXELS")
        image.thumbnail((STORED_SIZE_PX, STORED_SIZE_PX))
        return ImageOps.exif_transpose(image).convert("RGBA")

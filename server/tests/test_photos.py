from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from spoorline.errors import ApiError
from spoorline.models import Photo
from spoorline.photos.images import encode_photo
from tests.support.images import build_image
from tests.support.tables import count_rows

ROTATE_90_CLOCKWISE = 6


@pytest.fixture
async def dog_id(alice):
    return await alice.create_dog()


def open_encoded(data):
    return Image.open(BytesIO(encode_photo(data)))


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def test_large_photo_is_reduced_to_1024_px():
    assert open_encoded(build_image((3000, 1500))).size == (1024, 512)


def test_photo_is_turned_upright():
    exif = build_exif(ExifTags.Base.Orientation, ROTATE_90_CLOCKWISE)
    assert open_encoded(build_image((64, 48), exif=exif)).size == (48, 64)


def test_metadata_is_removed():
    data = build_image(exif=build_exif(ExifTags.Base.Artist, "Kari"), comment="Kari")
    assert b"Kari" in data
    assert b"Kari" not in encode_photo(data)


def test_transparency_becomes_white():
    image = open_encoded(build_image(image_format="PNG", mode="RGBA"))
    assert (image.format, image.getpixel((0, 0))) == ("JPEG", (255, 255, 255))


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@given(position=st.integers(0, 10_000), replacement=st.binary(max_size=8))
def test_corrupt_file_is_re_encoded_or_refused(image_format, position, replacement):
    exif = build_exif(ExifTags.Base.Orientation, ROTATE_90_CLOCKWISE)
    data = bytearray(build_image(image_format=image_format, exif=exif))
    index = position % len(data)
    data[index : index + len(replacement)] = replacement
    try:
        result = open_encoded(bytes(data)).format
    except ApiError as error:
        result = error.body.field
    assert result in ("JPEG", "file")


async def test_uploaded_photo_reaches_other_devices(alice, dog_id):
    cursor = await alice.get_cursor()
    photo_url = (await alice.upload_photo(dog_id)).json()["photoUrl"]
    assert (await alice.pull(cursor))["dogs"][0]["photoUrl"] == photo_url
    assert (await alice.request("GET", photo_url)).headers["Content-Type"] == "image/jpeg"


async def test_new_photo_replaces_the_old_one(alice, dog_id):
    old_url = (await alice.upload_photo(dog_id)).json()["photoUrl"]
    await alice.upload_photo(dog_id)
    assert (await alice.request("GET", old_url)).status_code == 404


async def test_photo_can_be_removed(alice, dog_id, context):
    await alice.upload_photo(dog_id)
    await alice.request("DELETE", f"/dogs/{dog_id}/photo")
    assert (await alice.pull())["dogs"][0]["photoUrl"] is None
    assert await count_rows(context, Photo) == 0


async def test_deleting_a_dog_deletes_its_photo(alice, dog_id, context):
    await alice.upload_photo(dog_id)
    await alice.apply("dog.delete", dog_id)
    assert await count_rows(context, Photo) == 0


@pytest.mark.parametrize(
    "data",
    [b"", b"<svg/>", build_image()[:-30], build_image(image_format="BMP")],
    ids=["empty", "text", "truncated", "other format"],
)
async def test_false_image_is_refused(alice, dog_id, data):
    response = await alice.upload_photo(dog_id, data)
    assert (response.status_code, response.json()["field"]) == (422, "file")


@pytest.mark.parametrize("extra_bytes", [1, 100_000])
async def test_photo_over_10_mb_is_refused_with_its_limit(alice, dog_id, extra_bytes):
    response = await alice.upload_photo(dog_id, bytes(10 * 1024 * 1024 + extra_bytes))
    assert (response.status_code, response.json()["field"]) == (413, "file")
    assert "10 MB" in response.json()["message"]


async def test_photo_over_50_megapixels_is_refused_with_its_limit(alice, dog_id):
    response = await alice.upload_photo(dog_id, build_image((10_000, 5001), "PNG", "1"))
    assert (response.status_code, response.json()["field"]) == (413, "file")
    assert "50 megapixels" in response.json()["message"]

from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from gilmoa.errors import DomainError
from gilmoa.media.errors import (
    ImageFileTooLargeError,
    ImageResolutionTooHighError,
    InvalidImageError,
)
from gilmoa.media.images import process_image
from tests.media.factories import build_gps_exif, encode_image

RED = pytest.approx((255, 0, 0), abs=4)
WHITE = pytest.approx((255, 255, 255), abs=4)


async def process_and_open(content):
    return Image.open(BytesIO((await process_image(BytesIO(content))).full_size_jpeg))


async def test_process_image_fits_both_variants_to_their_edge_limits():
    image = await process_image(BytesIO(encode_image(Image.new("RGB", (4000, 3000)))))

    assert (image.width, image.height) == (1600, 1200)
    assert Image.open(BytesIO(image.full_size_jpeg)).size == (1600, 1200)
    assert Image.open(BytesIO(image.thumbnail_jpeg)).size == (720, 540)


async def test_process_image_does_not_enlarge_a_small_image():
    assert (await process_and_open(encode_image())).size == (64, 48)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_process_image_applies_the_exif_orientation(image_format):
    source = Image.new("RGB", (3200, 1600), "white")
    source.paste("red", (0, 0, 1600, 1600))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = await process_and_open(encode_image(source, image_format, exif=exif))

    assert image.size == (800, 1600)
    assert (image.getpixel((400, 100)), image.getpixel((400, 1500))) == (RED, WHITE)


async def test_process_image_applies_the_orientation_beside_a_malformed_exif_tag():
    exif = build_gps_exif()
    exif[ExifTags.Base.Orientation] = 6
    model_tag, x_resolution_tag, ascii_type = b"\x01\x10", b"\x01\x1a", b"\x00\x02"
    malformed_exif = exif.tobytes().replace(model_tag + ascii_type, x_resolution_tag + ascii_type)

    assert (await process_and_open(encode_image(exif=malformed_exif))).size == (48, 64)


@pytest.mark.parametrize("variant", ["full_size_jpeg", "thumbnail_jpeg"])
async def test_process_image_removes_all_metadata(variant):
    content = encode_image(
        exif=build_gps_exif(),
        comment="home",
        xmp=b"<x:xmpmeta>home</x:xmpmeta>",
        icc_profile=ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(),
    )

    image = await process_image(BytesIO(content))

    segments = Image.open(BytesIO(getattr(image, variant))).applist
    assert [marker for marker, _ in segments] == ["APP0"]


@pytest.mark.parametrize(
    ("mode", "image_format", "save_options"),
    [
        ("RGBA", "PNG", {}),
        ("LA", "PNG", {}),
        ("RGB", "PNG", {"transparency": (0, 0, 0)}),
        ("P", "GIF", {"transparency": 0}),
        ("RGBA", "WEBP", {}),
    ],
)
async def test_process_image_draws_transparency_over_white(mode, image_format, save_options):
    content = encode_image(Image.new(mode, (8, 8)), image_format, **save_options)

    assert (await process_and_open(content)).getpixel((4, 4)) == WHITE


@pytest.mark.parametrize("mode", ["RGBA", "P"])
async def test_process_image_keeps_the_transparency_of_an_image_reduced_in_tiles(mode):
    save_options = {"transparency": 0} if mode == "P" else {}
    content = encode_image(Image.new(mode, (3300, 600)), "PNG", **save_options)

    assert (await process_and_open(content)).convert("L").getextrema() == (255, 255)


async def test_process_image_leaves_no_seam_or_border_between_tiles():
    content = encode_image(Image.new("L", (4999, 1001), 128), "PNG")

    assert (await process_and_open(content)).convert("L").getextrema() == (128, 128)


async def test_process_image_converts_cmyk():
    content = encode_image(Image.new("CMYK", (8, 8), (0, 255, 255, 0)))

    assert (await process_and_open(content)).getpixel((4, 4)) == RED


async def test_process_image_scales_16_bit_greyscale():
    content = encode_image(Image.new("I;16", (8, 8), 32896), "PNG")

    assert (await process_and_open(content)).getpixel((4, 4)) == (128, 128, 128)


@pytest.mark.parametrize("width", [8, 3200])
async def test_process_image_applies_the_colour_profile(width):
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = (
        srgb_profile.replace(b"rXYZ", b"?XYZ").replace(b"bXYZ", b"rXYZ").replace(b"?XYZ", b"bXYZ")
    )
    source = Image.new("RGB", (width, 16), "blue")
    content = encode_image(source, "PNG", icc_profile=swapped_profile)

    assert (await process_and_open(content)).getpixel((4, 4)) == RED


async def test_process_image_ignores_a_malformed_colour_profile():
    content = encode_image(icc_profile=b"not a profile")

    assert (await process_and_open(content)).getpixel((4, 4)) == RED


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image()[:-30], encode_image(image_format="TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
async def test_process_image_rejects_unsupported_content(content):
    with pytest.raises(InvalidImageError):
        await process_image(BytesIO(content))


async def test_process_image_rejects_a_file_over_10_mb():
    with pytest.raises(ImageFileTooLargeError):
        await process_image(BytesIO(encode_image().ljust(10 * 1024 * 1024 + 1)))


@pytest.mark.parametrize("size", [(10_000, 5_001), (20_000, 10_000)])
async def test_process_image_rejects_over_50_megapixels_from_the_header(size):
    header = encode_image(Image.new("1", size), "PNG")[:100]

    with pytest.raises(ImageResolutionTooHighError):
        await process_image(BytesIO(header))


@pytest.mark.filterwarnings("ignore::UserWarning", "ignore::RuntimeWarning")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF"])
@given(changes=st.lists(st.tuples(st.integers(0, 400), st.integers(0, 255)), max_size=4))
async def test_process_image_returns_a_jpeg_or_a_domain_error_for_corrupt_bytes(
    image_format, changes
):
    exif = build_gps_exif()
    exif[ExifTags.Base.Orientation] = 6
    content = bytearray(encode_image(image_format=image_format, exif=exif))
    for index, value in changes:
        content[index % len(content)] = value

    with suppress(DomainError):
        assert (await process_and_open(content)).format == "JPEG"

"""Re-encodes an uploaded image as upright sRGB JPEGs that contain nothing but pixels."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import SEEK_END, BytesIO
from itertools import product
from math import ceil
from typing import BinaryIO

from PIL import ExifTags, Image, ImageCms, ImageOps

from gilmoa.body_limit import BYTES_PER_MB
from gilmoa.media.errors import (
    ImageFileTooLargeError,
    ImageResolutionTooHighError,
    InvalidImageError,
)

MAX_IMAGE_FILE_MB = 10
MAX_IMAGE_MEGAPIXELS = 50
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
FULL_SIZE_EDGE_PX = 1600
THUMBNAIL_EDGE_PX = 720
REDUCED_TILE_EDGE_PX = 128
JPEG_QUALITY = 85
SRGB_PROFILE = ImageCms.createProfile("sRGB")

# Decoding 50 megapixels takes 200 MB for a PNG and 800 MB for a WebP, of which Pillow holds four
# copies. One worker keeps concurrent uploads from adding up.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


@dataclass(frozen=True)
class ProcessedImage:
    full_size_jpeg: bytes
    thumbnail_jpeg: bytes
    width: int
    height: int


async def process_image(file: BinaryIO) -> ProcessedImage:
    """Raise a DomainError if the seekable `file` is over a limit or is not a complete image."""
    if file.seek(0, SEEK_END) > MAX_IMAGE_FILE_MB * BYTES_PER_MB:
        raise ImageFileTooLargeError(limit_mb=MAX_IMAGE_FILE_MB)
    return await asyncio.get_running_loop().run_in_executor(_executor, _reencode_image, file)


def _reencode_image(file: BinaryIO) -> ProcessedImage:
    try:
        image = _decode_image(file)
    except Image.DecompressionBombError:
        raise ImageResolutionTooHighError(limit_megapixels=MAX_IMAGE_MEGAPIXELS) from None
    # Pillow reports a malformed PNG chunk or EXIF block as a SyntaxError.
    except (OSError, SyntaxError, ValueError):
        raise InvalidImageError from None
    width, height = image.size
    full_size_jpeg = _encode_jpeg(image)
    image.thumbnail((THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX))
    return ProcessedImage(full_size_jpeg, _encode_jpeg(image), width, height)


def _decode_image(file: BinaryIO) -> Image.Image:
    image, orientation = _read_reduced_image(file)
    image.thumbnail((FULL_SIZE_EDGE_PX, FULL_SIZE_EDGE_PX))
    return _apply_orientation(_copy_pixels(_convert_to_srgb(image)), orientation)


def _read_reduced_image(file: BinaryIO) -> tuple[Image.Image, int]:
    """Return the image and its EXIF orientation. The full-size pixels are freed on return."""
    # Opening reads only the header.
    image = Image.open(file, formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_IMAGE_MEGAPIXELS * 1_000_000:
        raise ImageResolutionTooHighError(limit_megapixels=MAX_IMAGE_MEGAPIXELS)
    # Only the JPEG decoder can scale down while it decodes.
    image.draft(None, _get_reduced_size(image))
    return _reduce_by_tile(image), image.getexif().get(ExifTags.Base.Orientation, 1)


def _get_reduction_factor(image: Image.Image) -> int:
    """Return the largest integer factor that leaves at least FULL_SIZE_EDGE_PX."""
    return max(max(image.size) // FULL_SIZE_EDGE_PX, 1)


def _get_reduced_size(image: Image.Image) -> tuple[int, int]:
    factor = _get_reduction_factor(image)
    return ceil(image.width / factor), ceil(image.height / factor)


def _reduce_by_tile(image: Image.Image) -> Image.Image:
    """Converting or resizing `image` whole would make a second full-size copy of it."""
    factor = _get_reduction_factor(image)
    if factor == 1:
        return _convert_to_resizable_mode(image)
    # Resizing one pixel allocates the result with the mode and the colour profile of the tiles.
    first_pixel = _convert_to_resizable_mode(image.crop((0, 0, 1, 1)))
    reduced_image = first_pixel.resize(_get_reduced_size(image))
    step = REDUCED_TILE_EDGE_PX * factor
    for left, top in product(range(0, image.width, step), range(0, image.height, step)):
        tile = image.crop((left, top, min(left + step, image.width), min(top + step, image.height)))
        reduced_tile = _convert_to_resizable_mode(tile).reduce(factor)
        reduced_image.paste(reduced_tile, (left // factor, top // factor))
    return reduced_image


def _convert_to_resizable_mode(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # A direct conversion clips 16-bit values instead of scaling them.
        return image.point(lambda value: value / 257).convert("L")
    # Pillow resizes palette and bilevel images without interpolation.
    if image.mode in ("P", "1") or "transparency" in image.info:
        return image.convert("RGBA")
    return image


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    """Apply the colour profile, such as an iPhone's Display P3, before it is discarded."""
    icc_profile = image.info.get("icc_profile")
    if not icc_profile:
        return image
    output_mode = "RGBA" if image.has_transparency_data else "RGB"
    try:
        converted_image = ImageCms.profileToProfile(
            image, BytesIO(icc_profile), SRGB_PROFILE, outputMode=output_mode
        )
    except ImageCms.PyCMSError:
        # Viewers also ignore a profile that is malformed or does not match the pixel format.
        return image
    return converted_image or image


def _copy_pixels(image: Image.Image) -> Image.Image:
    """Draw `image` over white in a new image, which inherits no EXIF, XMP or comment."""
    canvas = Image.new("RGB", image.size, "white")
    overlay = image.convert("RGBA")
    canvas.paste(overlay, mask=overlay)
    return canvas


def _apply_orientation(image: Image.Image, orientation: int) -> Image.Image:
    # exif_transpose rewrites the whole EXIF block and fails on any malformed tag in it, so it
    # is given an image with this tag alone.
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()

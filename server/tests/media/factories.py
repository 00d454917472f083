from io import BytesIO

from PIL import ExifTags, Image


def encode_image(image=None, image_format="JPEG", **save_options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 48), "red")).save(output, image_format, **save_options)
    return output.getvalue()


def build_gps_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Model] = "Galaxy S26"
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: (37.0, 33.0, 59.0),
    }
    return exif


def list_media_files(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]

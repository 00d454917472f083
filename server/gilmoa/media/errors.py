from gilmoa.errors import DomainError
from gilmoa.localization import LocalizedText


class InvalidImageError(DomainError):
    status_code = 422
    code = "invalid_image"
    message = LocalizedText(
        en="That photo is damaged, or isn't a JPEG, PNG, WebP or GIF. Choose another one.",
        ko="사진이 손상됐거나 JPEG, PNG, WebP, GIF 형식이 아니에요. 다른 사진을 선택해 주세요.",
    )


class ImageFileTooLargeError(DomainError):
    status_code = 413
    code = "image_file_too_large"
    message = LocalizedText(
        en="A photo can be up to {limit_mb} MB.",
        ko="사진은 한 장에 {limit_mb}MB까지 올릴 수 있어요.",
    )


class ImageResolutionTooHighError(DomainError):
    status_code = 413
    code = "image_resolution_too_high"
    message = LocalizedText(
        en="A photo can be up to {limit_megapixels} megapixels.",
        ko="사진은 한 장에 {limit_megapixels}메가픽셀까지 올릴 수 있어요.",
    )

from gatehouse.core.errors import ApiError


class FileTooLargeError(ApiError):
    code = "file_too_large"
    template = "file exceeds max_megabytes={max_megabytes}"
    status = 413


class ImageTooLargeError(ApiError):
    code = "image_too_large"
    template = "image exceeds max_megapixels={max_megapixels}"
    status = 413


class ImageInvalidError(ApiError):
    code = "image_invalid"
    template = "file is not a valid JPEG, PNG or WebP image"
    status = 415


class AttachmentInvalidError(ApiError):
    code = "attachment_invalid"
    template = "file is not a PDF or a valid JPEG, PNG or WebP image"
    status = 415

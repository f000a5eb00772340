from gatehouse.core.errors import ApiError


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

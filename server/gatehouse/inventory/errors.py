from gatehouse.core.errors import ApiError


class BarcodeInUseError(ApiError):
    code = "barcode_in_use"
    template = "barcode={barcode} belongs to the product with name={name}"


class StockNotTrackedError(ApiError):
    code = "stock_not_tracked"
    template = "product_id={product_id} has tracks_stock=false"

from reportlab.graphics.barcode.qrencoder import QRCode, QRErrorCorrectLevel

# The blank border that ISO/IEC 18004 requires, in modules.
QUIET_ZONE = 4


def render_qr_code_svg(text: str) -> str:
    qr_code = QRCode(None, QRErrorCorrectLevel.M)
    qr_code.addData(text)
    qr_code.make()
    module_count = qr_code.getModuleCount()
    path = "".join(
        f"M{column + QUIET_ZONE} {row + QUIET_ZONE}h1v1h-1z"
        for row in range(module_count)
        for column in range(module_count)
        if qr_code.isDark(row, column)
    )
    size = module_count + 2 * QUIET_ZONE
    return (
        f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 {size} {size}"'
        f' shape-rendering="crispEdges"><rect width="{size}" height="{size}" fill="#fff"/>'
        f'<path d="{path}"/></svg>'
    )

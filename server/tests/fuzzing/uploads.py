"""The files of multipart routes, which the OpenAPI document describes only as binary."""

import csv
from io import BytesIO, StringIO

from PIL import Image

from tests.support.imports import SAMPLE_DIRECTORY, read_sample

PDF_CONTENT = b"%PDF-1.4\n%%EOF"
SAMPLE_KINDS = {path.stem for path in SAMPLE_DIRECTORY.glob("*.csv")}


def build_png():
    output = BytesIO()
    Image.new("RGB", (4, 4)).save(output, "png")
    return output.getvalue()


BINARY_CONTENTS = [build_png(), build_png(), build_png()[:-20], PDF_CONTENT, b"", b"\xff\xfe\xd8"]


def add_upload(request):
    """The file's name is a value to mutate, and so is each cell of an import's row."""
    request.parts["upload"] = {"name": "file"}
    request.schemas["upload", "name"] = {"type": "string", "name": "name"}
    if (kind := request.parts["query"].get("kind")) in SAMPLE_KINDS:
        row = next(csv.DictReader(read_sample(kind).splitlines()))
        request.parts["upload"]["row"] = row
        for column in row:
            date_format = {"format": "date"} if "date" in column.lower() else {}
            request.schemas["upload", "row", column] = {
                "type": "string",
                "name": column,
            } | date_format


def encode_upload(upload, random):
    name = str(upload["name"]).encode(errors="replace").decode()
    if "row" not in upload:
        return name, random.choice(BINARY_CONTENTS)
    output = StringIO()
    csv.writer(output).writerows([upload["row"].keys(), upload["row"].values()])
    return name, output.getvalue().encode(errors="surrogatepass")

"""Field types for business identifiers. Each is checked, and stored without separators."""

from typing import Annotated

from pydantic import AfterValidator
from stdnum import bic, iban, vatin
from stdnum.fr import siren

from gatehouse.core.schemas import SingleLineText

Siren = Annotated[SingleLineText, AfterValidator(siren.validate)]
VatNumber = Annotated[SingleLineText, AfterValidator(vatin.validate)]
Iban = Annotated[SingleLineText, AfterValidator(iban.validate)]
Bic = Annotated[SingleLineText, AfterValidator(bic.validate)]

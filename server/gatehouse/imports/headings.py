"""The fields of each kind of import, and the English and French headings that name them."""

from collections.abc import Sequence

from gatehouse.imports.schemas import ImportField, ImportKind
from gatehouse.imports.text import split_words

CONTACT_FIELDS = [
    ImportField.NAME,
    ImportField.FIRST_NAME,
    ImportField.EMAIL,
    ImportField.PHONE,
    ImportField.COMPANY,
]
ADDRESS_FIELDS = [
    ImportField.ADDRESS,
    ImportField.POSTAL_CODE,
    ImportField.CITY,
    ImportField.COUNTRY,
]
FIELDS_BY_KIND = {
    ImportKind.CUSTOMERS: [
        *CONTACT_FIELDS,
        *ADDRESS_FIELDS,
        ImportField.SIREN,
        ImportField.VAT_NUMBER,
        ImportField.LANGUAGE,
    ],
    ImportKind.PRODUCTS: [
        ImportField.PRODUCT_NAME,
        ImportField.PRICE,
        ImportField.VAT_RATE,
        ImportField.BARCODE,
        ImportField.CATEGORY,
        ImportField.STOCK,
        ImportField.REORDER_LEVEL,
        ImportField.SUPPLIER,
    ],
    ImportKind.GIFT_CARDS: [
        ImportField.CODE,
        ImportField.BALANCE,
        ImportField.INITIAL_AMOUNT,
        ImportField.EXPIRY_DATE,
        ImportField.STATUS,
    ],
    ImportKind.RESERVATIONS: [
        ImportField.REFERENCE,
        *CONTACT_FIELDS,
        ImportField.ACTIVITY,
        ImportField.DATE,
        ImportField.TIME,
        ImportField.TICKET_TYPE,
        ImportField.QUANTITY,
        ImportField.UNIT_PRICE,
        ImportField.TOTAL,
        ImportField.PREPAID,
        ImportField.STATUS,
        ImportField.NOTE,
    ],
}
# One field of each list is required.
REQUIRED_FIELDS_BY_KIND = {
    ImportKind.CUSTOMERS: [[ImportField.NAME, ImportField.COMPANY, ImportField.FIRST_NAME]],
    ImportKind.PRODUCTS: [[ImportField.PRODUCT_NAME], [ImportField.PRICE], [ImportField.VAT_RATE]],
    ImportKind.GIFT_CARDS: [[ImportField.CODE], [ImportField.BALANCE]],
    ImportKind.RESERVATIONS: [
        [ImportField.NAME, ImportField.COMPANY, ImportField.FIRST_NAME],
        [ImportField.ACTIVITY],
        [ImportField.DATE],
        [ImportField.QUANTITY],
        [ImportField.TOTAL, ImportField.UNIT_PRICE],
    ],
}

# By descending priority. A heading with two meanings is in no list: "Prix HT" is not a price
# with VAT, and a reservation's "Price" can be for one person or for all.
HEADINGS_BY_FIELD = {
    ImportField.NAME: (
        "last name, surname, family name, nom de famille, name, nom, full name, nom complet, nom "
        "prénom, prénom nom, nom et prénom, customer name, nom du client, nom client, customer, "
        "client, contact"
    ),
    ImportField.FIRST_NAME: "first name, given name, forename, prénom",
    ImportField.EMAIL: (
        "email, email address, adresse email, adresse mail, courriel, mail, mél, customer email, "
        "email client"
    ),
    ImportField.PHONE: (
        "phone, phone number, telephone, telephone number, numéro de téléphone, n° de téléphone, "
        "tél, mobile, mobile phone, portable, téléphone portable"
    ),
    ImportField.COMPANY: (
        "company, company name, organisation, organization, société, entreprise, raison sociale, "
        "structure, établissement, organisme"
    ),
    ImportField.ADDRESS: (
        "billing address, adresse de facturation, address, adresse, adresse postale, street, rue,"
        " address 1, address line 1, adresse 1"
    ),
    ImportField.POSTAL_CODE: "postal code, postcode, zip, zip code, code postal, cp",
    ImportField.CITY: "city, town, ville, commune",
    ImportField.COUNTRY: "country, pays",
    ImportField.SIREN: "siren, n° siren, numéro siren, siret, n° siret, numéro siret",
    ImportField.VAT_NUMBER: (
        "vat number, vat id, numéro de tva, n° tva, n° de tva, tva intracommunautaire"
    ),
    ImportField.LANGUAGE: "language, langue",
    ImportField.PRODUCT_NAME: (
        "product name, nom du produit, désignation, libellé, name, nom, product, produit, item "
        "name, item, article, title"
    ),
    ImportField.PRICE: (
        "prix de vente ttc, prix ttc, prix unitaire ttc, pv ttc, price incl vat, price including "
        "vat, price inc vat, selling price, sale price, retail price, prix de vente, price, prix,"
        " unit price, prix unitaire, tarif"
    ),
    ImportField.VAT_RATE: "vat rate, taux de tva, taux tva, tax rate, vat, tva",
    ImportField.BARCODE: (
        "barcode, code barres, code barre, code à barres, ean, ean13, code ean, gtin, gencod, "
        "upc, isbn"
    ),
    ImportField.CATEGORY: "category, catégorie, famille, rayon",
    ImportField.STOCK: (
        "stock, in stock, en stock, stock quantity, stock qty, quantité en stock, stock actuel, "
        "quantity, quantité, qty, qté"
    ),
    ImportField.REORDER_LEVEL: (
        "reorder level, minimum stock, stock minimum, stock mini, seuil, seuil d'alerte, stock "
        "d'alerte, seuil de réapprovisionnement"
    ),
    ImportField.SUPPLIER: "supplier, vendor, fournisseur",
    ImportField.CODE: (
        "gift card code, code carte cadeau, card code, code carte, code, card number, numéro de "
        "carte, n° de carte, n° carte, gift card, carte cadeau, bon cadeau, number, numéro"
    ),
    ImportField.BALANCE: (
        "remaining balance, current balance, solde restant, balance, solde, remaining, remaining "
        "amount, montant restant, restant, reste"
    ),
    ImportField.INITIAL_AMOUNT: (
        "initial amount, initial value, initial balance, original amount, montant initial, valeur"
        " initiale, solde initial, amount, montant, value, valeur"
    ),
    ImportField.EXPIRY_DATE: (
        "expiry date, expiration date, date d'expiration, expiry, expiration, expires, expires "
        "on, expire le, valid until, valable jusqu'au, date de validité, fin de validité, "
        "validité, date limite"
    ),
    ImportField.REFERENCE: (
        "booking reference, reference, réf, booking number, booking id, reservation number, "
        "numéro de réservation, n° de réservation, n° réservation, order number, n° de commande, "
        "dossier"
    ),
    ImportField.ACTIVITY: "activity, activité, prestation, experience, product, produit",
    ImportField.DATE: (
        "visit date, date de visite, date de la visite, session date, date de séance, date de la "
        "séance, start date, date de début, date and time, date et heure, date time, starts at, "
        "date, start, début, day, jour"
    ),
    ImportField.TIME: "start time, heure de début, time, heure, horaire, créneau",
    ImportField.TICKET_TYPE: "ticket type, type de billet, tarif, rate, ticket, billet",
    ImportField.QUANTITY: (
        "quantity, quantité, qty, qté, participants, number of people, nombre de personnes, nb "
        "personnes, nb de personnes, people, personnes, guests, places, pax, nombre"
    ),
    ImportField.UNIT_PRICE: (
        "unit price, prix unitaire ttc, prix unitaire, price per person, prix par personne, pu ttc"
    ),
    ImportField.TOTAL: (
        "total ttc, montant ttc, total, total price, total amount, prix total, montant total, "
        "amount, montant"
    ),
    ImportField.PREPAID: (
        "prepaid, prépayé, already paid, déjà payé, déjà réglé, amount paid, paid amount, montant"
        " payé, montant réglé, paid, payé, réglé, deposit paid, acompte versé, deposit, acompte, "
        "arrhes"
    ),
    ImportField.NOTE: (
        "note, notes, comment, comments, commentaire, commentaires, remarque, remarques"
    ),
    ImportField.STATUS: "status, statut, état",
}
CURRENCY_WORDS = {"eur", "euro", "euros", "en", "in"}


def create_heading_key(heading: str) -> str:
    return "".join(word for word in split_words(heading) if word not in CURRENCY_WORDS)


HEADING_KEYS_BY_FIELD = {
    field: [create_heading_key(heading) for heading in headings.split(",")]
    for field, headings in HEADINGS_BY_FIELD.items()
}


def suggest_fields(kind: ImportKind, headings: Sequence[str]) -> list[ImportField]:
    """Return a field for each heading. No field is suggested twice."""
    keys = [create_heading_key(heading) for heading in headings]
    fields = [ImportField.IGNORED] * len(keys)
    for field in FIELDS_BY_KIND[kind]:
        if key := next((key for key in HEADING_KEYS_BY_FIELD[field] if key in keys), None):
            fields[keys.index(key)] = field
    return fields

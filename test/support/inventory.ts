export function createProduct(venue, values = {}) {
  return venue.owner.post('/products', {
    locationId: venue.location.id,
    name: 'Mug',
    priceCents: 1200,
    vatRate: '20',
    barcode: '3760000000123',
    stockQty: 20,
    ...values,
  });
}

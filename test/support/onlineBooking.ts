// Sets up online booking, and plays the visitor and the test payment provider over HTTP.
import axios from 'axios';

import { createApiClient, generateEmail } from './venue';

export async function enableOnlineBooking(venue, values = {}) {
  const path = `/locations/${venue.location.id}/online-booking`;
  const { snippet: _snippet, pageUrl: _pageUrl, ...settings } = await venue.owner.get(path);
  return venue.owner.put(path, { ...settings, enabled: true, ...values });
}

export function enableTestProvider(venue) {
  const checkoutUrl = `${process.env.TEST_API_URL}/dev/provider/checkout`;
  return venue.owner.put('/payment-provider', { version: 1, enabled: true, checkoutUrl });
}

export function createOnlineBooking(venue, adultCount = 2, language = 'en') {
  return createApiClient().post(`/public/locations/${venue.location.id}/bookings`, {
    slotId: venue.slot.id,
    lines: [{ ticketTypeId: venue.adult.id, qty: adultCount }],
    buyer: { name: 'Zoé Martin', email: generateEmail(), language, acceptsTerms: true },
  });
}

const REQUEST_OPTIONS = {
  proxy: false,
  maxRedirects: 0,
  validateStatus: (status) => status === 303,
};

/** Returns a function that presses a button of the provider's page; each call is a transaction. */
export async function openProviderPage(checkoutUrl) {
  const { headers } = await axios.get(checkoutUrl, REQUEST_OPTIONS);
  return (outcome = 'approve') =>
    axios.post(headers.location, `outcome=${outcome}`, REQUEST_OPTIONS);
}

/** Books and pays what is asked online, and returns the confirmed booking with its page's address. */
export async function createPaidBooking(venue, adultCount = 2, language = 'en') {
  const { token, payment } = await createOnlineBooking(venue, adultCount, language);
  await (
    await openProviderPage(payment.checkoutUrl)
  )();
  // The provider's webhook arrives after its response.
  for (let attempt = 0; attempt < 100; attempt += 1) {
    const booking = await createApiClient().get(`/public/bookings/${token}`);
    if (booking.status === 'confirmed')
      return { ...booking, pageUrl: `${process.env.TEST_API_URL}/booking/${token}` };
    await new Promise((resolve) => setTimeout(resolve, 100));
  }
  throw new Error(`no payment confirmed the booking with token=${token}`);
}

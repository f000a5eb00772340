// Arranges data through the API of the test server. Shared by Jest and Playwright.
import axios from 'axios';
import { randomUUID } from 'node:crypto';

const HOUR_MS = 3_600_000;

/** An axios error is circular, so a Jest worker would crash while reporting it. */
function throwPlainError({ message, status, response }) {
  const data = response?.data;
  throw Object.assign(new Error(`${message}: ${JSON.stringify(data)}`), {
    status,
    response: { status, data },
  });
}

export function createApiClient(token?: string) {
  const http = axios.create({
    baseURL: process.env.TEST_API_URL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
  });
  const sendRequest = (method, url, config) =>
    http.request({ method, url, ...config }).then(({ data }) => data, throwPlainError);
  return {
    token,
    get: (url, params?) => sendRequest('GET', url, { params }),
    post: (url, data = {}) => sendRequest('POST', url, { data }),
    put: (url, data) => sendRequest('PUT', url, { data }),
    patch: (url, data) => sendRequest('PATCH', url, { data }),
    delete: (url) => sendRequest('DELETE', url, {}),
  };
}

export function generateEmail() {
  return `${randomUUID()}@example.org`;
}

/** A zone in which it is now between 10:00 and 11:00, so that tests never meet midnight. */
export function getMorningTimezone() {
  const offsetHours = ((10 - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign of an Etc/GMT zone is inverted.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/** The instant at which it is `hour` o'clock today in the morning zone. */
export function getInstantAt(hour) {
  return new Date((Math.floor(Date.now() / HOUR_MS) + hour - 10) * HOUR_MS).toISOString();
}

export async function createOrganization(ownerEmail = generateEmail(), name = 'Vallée Aventures') {
  const { token } = await createApiClient().post('/dev/organizations', {
    name,
    ownerName: 'Claire Vasseur',
    ownerEmail,
  });
  return createApiClient(token);
}

export function createLocation(owner, name = 'Parc des Cimes') {
  return owner.post('/locations', { name, timezone: getMorningTimezone(), address: 'Sarlat' });
}

/** One location with one activity: Adult at 25.00, Child at 17.50, and a slot today at 14:00. */
export async function createVenue({ capacity = 10 } = {}) {
  const ownerEmail = generateEmail();
  const owner = await createOrganization(ownerEmail);
  const firstSlotStart = getInstantAt(14);
  const location = await createLocation(owner);
  const activity = await owner.post('/activities', {
    locationId: location.id,
    name: 'Treetop course',
    durationMin: 60,
    capacity,
    onlineSellable: true,
  });
  const createTicketType = (label, priceCents) =>
    owner.post('/ticket-types', { activityId: activity.id, label, priceCents, vatRate: '10' });
  const adult = await createTicketType('Adult', 2500);
  const child = await createTicketType('Child', 1750);
  const slot = await owner.post('/slots', { activityId: activity.id, startsAt: firstSlotStart });
  return { owner, ownerEmail, location, activity, adult, child, slot };
}

/** Adds a slot of the venue's activity, `hourCount` hours after its 14:00 slot. */
export function createLaterSlot(venue, hourCount) {
  const startsAt = new Date(Date.parse(venue.slot.startsAt) + hourCount * HOUR_MS).toISOString();
  return venue.owner.post('/slots', { activityId: venue.activity.id, startsAt });
}

export async function authenticateEmail(email) {
  return createApiClient((await createApiClient().post('/dev/tokens', { email })).token);
}

/** Returns the new member's API client, with the member as `member`. */
export async function createMember(venue, role, displayName = 'Léa Morvan') {
  const email = generateEmail();
  const member = await venue.owner.post('/members', {
    displayName,
    email,
    role,
    locationIds: [venue.location.id],
  });
  return { ...(await authenticateEmail(email)), member };
}

export async function createReservation(
  venue,
  { name = 'Camille Roux', adultCount = 2, childCount = 0, slot = venue.slot } = {},
) {
  const customer = await venue.owner.post('/customers', { name });
  return venue.owner.post('/reservations', {
    slotId: slot.id,
    customerId: customer.id,
    lines: [
      { ticketTypeId: venue.adult.id, qty: adultCount },
      { ticketTypeId: venue.child.id, qty: childCount },
    ],
  });
}

/** Waits for the worker to deliver a message to `recipient` whose subject matches. */
export async function waitForMail(recipient, subjectPattern) {
  for (let attempt = 0; attempt < 200; attempt += 1) {
    const messages = await createApiClient().get('/dev/mail', { recipient });
    const message = messages.find(({ subject }) => subjectPattern.test(subject));
    if (message) return message;
    await new Promise((resolve) => setTimeout(resolve, 200));
  }
  throw new Error(`no mail matching ${subjectPattern} reached recipient=${recipient}`);
}

export async function waitForSignInCode(email) {
  return (await waitForMail(email, /^\d{6} /)).subject.slice(0, 6);
}

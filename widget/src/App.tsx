import type { VNode } from 'preact';
import { useState } from 'preact/hooks';

import type { PublicLocation } from './api/types';
import { useResource } from './api/useResource';
import { BookingFlow } from './booking/BookingFlow';
import { BookingStatus } from './booking/BookingStatus';
import { type Contact, EMPTY_CONTACT } from './components/ContactFields';
import { Message, ResourcePlaceholder } from './components/feedback';
import { VenueContact } from './components/VenueContact';
import { EnvironmentContext, LocationContext, useMessages } from './context';
import { GiftCardFlow } from './gift-card/GiftCardFlow';
import { OrderStatus } from './gift-card/OrderStatus';
import { selectLanguage } from './locales';

type AppProps = {
  apiUrl: string;
  locationId: string;
  preferredLanguages: (string | undefined)[];
  /** Skips the choice of an activity. */
  activityId?: string;
  /** Each token shows one purchase in place of the shop. */
  bookingToken?: string;
  giftCardOrderToken?: string;
};

function Shop(props: { activityId?: string }): VNode {
  const [contact, setContact] = useState<Contact>(EMPTY_CONTACT);
  const [isBuyingGiftCard, setIsBuyingGiftCard] = useState(false);
  const contactProps = { contact, onContactChange: setContact };
  return isBuyingGiftCard ? (
    <GiftCardFlow {...contactProps} onExit={() => setIsBuyingGiftCard(false)} />
  ) : (
    <BookingFlow
      {...contactProps}
      initialActivityId={props.activityId}
      onBuyGiftCard={() => setIsBuyingGiftCard(true)}
    />
  );
}

function Content(props: AppProps & { language: string }): VNode {
  const messages = useMessages();
  const resource = useResource<PublicLocation>(`locations/${props.locationId}`);
  const location = resource.data;

  function renderView({ isEnabled }: PublicLocation): VNode {
    if (props.bookingToken) return <BookingStatus token={props.bookingToken} />;
    if (props.giftCardOrderToken) return <OrderStatus token={props.giftCardOrderToken} />;
    if (isEnabled) return <Shop activityId={props.activityId} />;
    return <Message icon="lock" title={messages.disabledTitle} text={messages.disabledText} />;
  }

  const themeProperties = Object.fromEntries(
    Object.entries(location?.theme ?? {}).map(([name, color]) => [`--${name}`, color]),
  );
  return (
    <section
      className="widget"
      lang={props.language}
      aria-label={messages.widgetLabel}
      style={themeProperties}
    >
      {location ? (
        <LocationContext.Provider value={location}>
          {renderView(location)}
          <VenueContact />
        </LocationContext.Provider>
      ) : (
        <ResourcePlaceholder resource={resource} />
      )}
    </section>
  );
}

export function App(props: AppProps): VNode {
  const language = selectLanguage(props.preferredLanguages);
  return (
    <EnvironmentContext.Provider value={{ apiUrl: props.apiUrl, language }}>
      <Content {...props} language={language} />
    </EnvironmentContext.Provider>
  );
}

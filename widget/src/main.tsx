import { render } from 'preact';

import { App } from './App';
import componentStyles from './styles/components.css?inline';
import stepStyles from './styles/steps.css?inline';
import themeStyles from './styles/theme.css?inline';

/** Renders the widget after its script tag, in a shadow root that the page's CSS cannot reach. */
function mountWidget(script: HTMLScriptElement): void {
  const host = document.createElement('gatehouse-booking');
  if (document.head.contains(script)) document.body.append(host);
  else script.after(host);
  const { location = '', language, activity, booking, giftCardOrder } = script.dataset;
  render(
    <>
      <style>{themeStyles + componentStyles + stepStyles}</style>
      <App
        apiUrl={new URL('.', script.src).href}
        locationId={location}
        preferredLanguages={[language, document.documentElement.lang, ...navigator.languages]}
        activityId={activity}
        bookingToken={booking}
        giftCardOrderToken={giftCardOrder}
      />
    </>,
    host.attachShadow({ mode: 'open' }),
  );
}

const script = document.currentScript as HTMLScriptElement;
if (document.body) mountWidget(script);
else addEventListener('DOMContentLoaded', () => mountWidget(script));

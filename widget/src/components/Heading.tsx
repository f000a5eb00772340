import type { VNode } from 'preact';
import { useEffect, useRef } from 'preact/hooks';

let hasRenderedHeading = false;

/** Takes the focus when the view changes, so that a screen reader announces it. */
export function Heading({ text }: { text: string }): VNode {
  const headingRef = useRef<HTMLHeadingElement>(null);
  useEffect(() => {
    // The first view must leave the host page's focus and scroll position alone.
    if (hasRenderedHeading) headingRef.current?.focus();
    hasRenderedHeading = true;
  }, [text]);
  return (
    <h2 ref={headingRef} tabIndex={-1}>
      {text}
    </h2>
  );
}

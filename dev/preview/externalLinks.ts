/** TypeScript's DOM library lacks the Navigation API. */
type NavigateEvent = Event & { destination: { url: string } };

/** In a browser, expo-linking replaces the page, whereas a phone keeps the app running. */
export function openExternalLinksInNewTab(): void {
  const { navigation } = window as { navigation?: EventTarget };
  navigation?.addEventListener('navigate', (event) => {
    const { url } = (event as NavigateEvent).destination;
    if (new URL(url).origin === location.origin) return;
    event.preventDefault();
    window.open(url, '_blank', 'noopener');
  });
}

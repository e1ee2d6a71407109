import { getAssistantListingUrl } from '~/features/connections/connectorLinks';
import { createFakeServices } from '~dev/fakes/fakeServices';

test("defaults the listing to Claude's prefilled connector link", () => {
  expect(getAssistantListingUrl(createFakeServices().config)).toBe(
    'https://claude.ai/customize/connectors?modal=add-custom-connector&connectorName=Bellwren&connectorUrl=https%3A%2F%2Fbellwren.example%2Fmcp',
  );
});

import type { ReactElement } from 'react';

import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { Notice } from '~/components/Notice';
import { Screen } from '~/components/Screen';
import { Section } from '~/components/Section';
import { buildPrivacySections } from '~/features/settings/privacySections';
import { useRuntime } from '~/hooks/useRuntime';

export function PrivacyScreen(): ReactElement {
  const sections = buildPrivacySections(useRuntime().services.config.platform);

  return (
    <Screen>
      <Notice
        tone="accent"
        icon="lock-closed"
        title="No account, no ads, no tracking"
        message="Bellwren never asks for your name or email. Your alarms, purchases and identifiers are linked to you only through this phone."
      />
      {sections.map(({ title, footnote, rows }) => (
        <Section key={title} title={title} footnote={footnote}>
          <ListGroup>
            {rows.map((row) => (
              <ListRow key={row.title} {...row} />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}

import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, Header, IconFact, ListRow, Page, ScrollBody, Text } from '../../components';
import type { PageProps } from '../../navigation/routes';
import { getServices } from '../../services';
import { CallRow } from '../bookings/CallRow';

function CompanyCard(): ReactNode {
  const { name, address, registrationNo, pan, email, phone } = getServices().company;
  return (
    <Card title={t('help.contact')}>
      <IconFact
        icon="business"
        label={t('help.operatedBy')}
        value={name}
        note={t('help.companyFacts', { address, registrationNo, pan })}
      />
      <IconFact icon="mail" tone="blue" label={t('help.email')} value={email} />
      <CallRow name={t('common.appName')} phone={phone} />
    </Card>
  );
}

function Article({
  name,
  children,
}: {
  name: 'questions' | 'terms' | 'privacy';
  children?: ReactNode;
}): ReactNode {
  const sections: Record<string, { title: string; body: string }> = t(`help.${name}`, {
    returnObjects: true,
  });
  return (
    <Page>
      <Header title={t(`help.titles.${name}`)} />
      <ScrollBody>
        {children}
        {Object.values(sections).map(({ title, body }) => (
          <Card key={title} title={title} gap="xs">
            <Text>{body}</Text>
          </Card>
        ))}
        <CompanyCard />
      </ScrollBody>
    </Page>
  );
}

export function HelpScreen({ navigation }: PageProps<'Help'>): ReactNode {
  return (
    <Article name="questions">
      <Card>
        <ListRow
          icon="document-text"
          title={t('help.titles.terms')}
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          icon="lock-closed"
          tone="blue"
          title={t('help.titles.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
    </Article>
  );
}

export function TermsScreen(): ReactNode {
  return <Article name="terms" />;
}

export function PrivacyScreen(): ReactNode {
  return <Article name="privacy" />;
}

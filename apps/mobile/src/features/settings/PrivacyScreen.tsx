import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Card, type ColorRole, Icon, type IconName, Screen, space, Text } from '@/design';
import { useEngineState } from '@/engine';
import { t } from '@/locale';

function mapSentence(hasTiles: boolean): string {
  if (Platform.OS === 'ios')
    return t('When you look at an SOS on a map, Apple sees the area shown and your network address.');
  if (Platform.OS === 'android')
    return t('When you look at an SOS on a map, Google sees the area shown and your network address.');
  return hasTiles
    ? t(
        'When you look at an SOS on a map, the map service that your host chose sees the area shown and your network address.',
      )
    : t('This server uses no map service in the browser.');
}

export function PrivacyScreen(): ReactElement {
  const server = useEngineState((state) => state.server);
  return (
    <Screen title={t('Who sees what')} back contentStyle={styles.content}>
      <Topic
        tint="positiveSoft"
        icon="lock"
        title={t('No ads, no trackers, nothing sold')}
        facts={[
          t(
            'Your words, photos, stickers, voice and location are encrypted on your device. Only you and the people you send them to can read them.',
          ),
          t('Your location is taken only during an SOS that you send.'),
        ]}
      />
      <Topic
        icon="people"
        title={t('Your circle')}
        facts={[
          t('They see your name, photo, mascot and pager ID, and so does anyone you send a request to.'),
          t(
            'They see when their nudges were delivered, seen and acknowledged, whether they may ring you, when you add a device, and your ring level unless you hide it. They never see when you were last online.',
          ),
          t('When you respond to an SOS, the others who were alerted see your name.'),
        ]}
      />
      <Topic
        icon="server"
        title={t('The server and its host')}
        facts={[
          t(
            'They see your email address or Apple identity, name, photo and settings, your devices, when they connect and from which network address.',
          ),
          t('They see who is in your circle and how you marked them, whom you blocked, and the reports that you send.'),
          t('They see who nudged whom and when, the kind and rough size, whether it was urgent, and how far it got.'),
          t(
            'When you start an SOS or a check-in timer, they see who is alerted and who responds. Never what you wrote or where you are.',
          ),
          t('When you delete your account, they keep your retired pager ID and any reports about it.'),
          ...(Platform.OS === 'web'
            ? [
                t(
                  'In a browser the app itself comes from the server, so a dishonest host could change it to read along.',
                ),
              ]
            : []),
        ]}
      />
      <Topic
        icon="bell"
        title={t('Push and email services')}
        facts={[
          t(
            'Apple, Google or your browser’s maker wakes your device. They can see when, whether it is urgent or an SOS, and random ids for the nudge, its sender and you. They get no names and no content.',
          ),
          t('Your host’s email service carries your sign-in codes.'),
        ]}
      />
      <Topic
        icon="map"
        title={t('Map services')}
        facts={[
          mapSentence(Boolean(server?.mapTiles)),
          t('When your people open your SOS on a map, their map service sees the area around you.'),
        ]}
      />
      <Topic
        icon="warning"
        title={t('Crash reports')}
        facts={[
          server?.crashReports
            ? t(
                'Rollbar gets the kind of error, its place in the code, and the app’s version and platform. It gets no content, name or location. You can turn this off in Settings.',
              )
            : t('This server collects none.'),
        ]}
      />
    </Screen>
  );
}

interface TopicProps {
  icon: IconName;
  title: string;
  facts: readonly string[];
  tint?: ColorRole;
}

function Topic({ icon, title, facts, tint }: TopicProps): ReactElement {
  return (
    <Card tint={tint}>
      <View style={styles.title}>
        <Icon name={icon} color={tint ? 'positive' : 'accent'} />
        <Text variant="action" heading={2} style={styles.words}>
          {title}
        </Text>
      </View>
      {facts.map((fact) => (
        <Text key={fact} variant="label">
          {fact}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});

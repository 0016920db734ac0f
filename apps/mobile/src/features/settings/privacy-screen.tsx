import { useRouter } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { Button, Card, PageHeading, radius, Screen, spacing, Text, useTheme } from '../../ui';

// docs/privacy.md gives the same facts in technical detail. Change both together.
const TOPICS = [
  {
    icon: Smartphone,
    title: 'On this phone',
    paragraphs: [
      'Your habits, marks, notes and settings live here. Deleting the app deletes them.',
      'The app also keeps a second copy in case the first is damaged, and a spare copy after a restore or an import. A habit you delete stays in that spare copy until you discard it in Settings.',
      'The reminder comes from your phone, and never names a habit.',
    ],
  },
  {
    icon: Cloud,
    title: 'In your phone’s own backup',
    paragraphs: [
      'If your phone backs up to iCloud, Google or a computer, that backup can include this app’s data. You control it in your phone’s settings.',
      'Your sign-in and your GitHub or Google Drive link don’t carry over to another phone.',
    ],
  },
  {
    icon: CircleUser,
    title: 'If you sign in',
    paragraphs: [
      'Our server keeps your email address, when you joined, your sign-ins and short-lived counts that limit requests. A mail service delivers your code.',
      'Deleting your account removes it from the server, and leaves your habits on this phone.',
    ],
  },
  {
    icon: Sparkles,
    title: 'If you use the assistant',
    paragraphs: [
      'Your messages go to our server with today’s date, your habits’ names and schedules, and any record the assistant looks up or changes. The server doesn’t keep them. Where it uses an outside language model, that model’s provider receives them too.',
      'In a call, your phone turns your speech into text. Only the text is sent. Replies are read out by your phone’s own voice, which on some phones works online.',
      'Analysing misses sends that habit’s schedule, reasons, notes and their dates. They aren’t kept or passed on.',
    ],
  },
  {
    icon: CloudUpload,
    title: 'If you link GitHub or Google Drive',
    paragraphs: [
      'Backups and reports go to your own private repository or folder. They and your access key pass through our server, which keeps neither.',
      'A backup includes your notes, and anyone who can open that folder can read it. A report leaves notes out. GitHub and Google Drive may keep earlier versions.',
    ],
  },
  {
    icon: Share,
    title: 'If you export or import',
    paragraphs: [
      'An export includes your notes, but never your email address or sign-in. It goes only where you send it. Files you import or restore are read on this phone.',
    ],
  },
];

export function PrivacyScreen() {
  const router = useRouter();
  const { colors } = useTheme();
  return (
    <Screen title="What is stored where">
      <PageHeading title="Your habits live on your phone">
        There are no adverts and no tracking. The app sends none of your data until you sign in or
        link a backup.
      </PageHeading>
      {TOPICS.map(({ icon: Icon, title, paragraphs }) => (
        <Card key={title}>
          <View style={styles.heading}>
            <View style={[styles.iconCircle, { backgroundColor: colors.fill }]}>
              <Icon size={18} color={colors.text} />
            </View>
            <Text variant="headline" role="heading" style={styles.title}>
              {title}
            </Text>
          </View>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
      <Button
        variant="secondary"
        label="Export a copy of your data"
        onPress={() => router.navigate('/sheets/export')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconCircle: { padding: 9, borderRadius: radius.pill },
  title: { flexShrink: 1 },
});

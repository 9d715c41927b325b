import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../services/api/types';
import { createRandomAvatar } from '../../utils/avatarOptions';
import { Avatar } from '../avatar/Avatar';
import { AvatarEditor } from '../avatar/AvatarEditor';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';

interface WelcomeAvatarPickerProps {
  value: Schemas['Avatar'];
  onChange: (avatar: Schemas['Avatar']) => void;
}

export function WelcomeAvatarPicker({ value, onChange }: WelcomeAvatarPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card style={styles.card}>
      <Avatar avatar={value} displayName="" size={132} />
      <Row wrap justify="center">
        <Button
          label={t('auth.welcome.shuffle')}
          icon="shuffle"
          variant="secondary"
          size="small"
          onPress={() => onChange(createRandomAvatar(false))}
        />
        <Button
          label={t('auth.welcome.customize')}
          icon="edit"
          variant="tinted"
          size="small"
          onPress={() => setIsEditing(true)}
        />
      </Row>
      <Sheet
        visible={isEditing}
        onClose={() => setIsEditing(false)}
        footer={<Button label={t('common.done')} onPress={() => setIsEditing(false)} />}
      >
        <AvatarEditor value={value} onChange={onChange} isPro={false} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
});

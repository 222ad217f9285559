import { memo } from 'react';
import Card from '../../components/Card';
import FieldRow from '../../components/FieldRow';
import PacketTextField from './PacketTextField';
import TypeField from './TypeField';

const IdentityCard = () => (
  <Card>
    <FieldRow>
      <PacketTextField name="name" />
      <PacketTextField
        name="variety"
        autoCapitalize="words"
        autoCorrect={false}
      />
    </FieldRow>
    <TypeField />
  </Card>
);

export default memo(IdentityCard);

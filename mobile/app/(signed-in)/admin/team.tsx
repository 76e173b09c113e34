import type { TeamMember } from '@dental/core/api/team';
import { useState, type ReactElement } from 'react';
import { MemberCard } from '@/components/cards/MemberCard';
import { BlockedCustomers } from '@/components/team/BlockedCustomers';
import { MemberSheet } from '@/components/team/MemberSheet';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/states';
import { useTeam } from '@/data/team';
import { useLocale } from '@/i18n/use-locale';

export default function TeamScreen(): ReactElement {
  const { t } = useLocale();
  const [sheet, setSheet] = useState<{ member?: TeamMember } | null>(null);
  const bar = (
    <BottomBar>
      <Button icon="person-add" label={t('team.add')} onPress={() => setSheet({})} />
    </BottomBar>
  );
  return (
    <Screen band={<TitleBand back title={t('team.title')} />} bar={bar}>
      <Loaded query={useTeam()}>
        {({ members }) => (
          <CardList
            data={members}
            keyExtractor={(member) => member.id}
            ListFooterComponent={<BlockedCustomers />}
            renderItem={({ item }) => <MemberCard member={item} onPress={() => setSheet({ member: item })} />}
          />
        )}
      </Loaded>
      {sheet && <MemberSheet member={sheet.member} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

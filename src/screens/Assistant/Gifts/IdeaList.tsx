import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventRecord } from '../../../../libs/common/models/event';
import { Button } from '../../../../libs/components/Button/Button';
import { CheckRow } from '../../../../libs/components/CheckRow/CheckRow';
import { Group } from '../../../../libs/components/Group/Group';
import { useToast } from '../../../../libs/components/Toast/Toast';
import { useAppDispatch } from '../../../../libs/redux/hooks';
import { addGiftIdeas } from '../../../../libs/redux/thunks/ai';

interface IdeaListProps {
  event: EventRecord;
  ideas: string[];
  onAdded(): void;
}

export function IdeaList({ event, ideas, onAdded }: IdeaListProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [chosen, setChosen] = useState<string[]>([]);

  async function add() {
    onAdded();
    if ((await dispatch(addGiftIdeas(event.id, chosen))) === 'stored') {
      toast(t('ai.gifts.added'));
    }
  }

  return (
    <>
      <Group title={event.title}>
        {ideas.map(idea => (
          <CheckRow
            key={idea}
            title={idea}
            checked={chosen.includes(idea)}
            onChange={checked =>
              setChosen(
                ideas.filter(it =>
                  it === idea ? checked : chosen.includes(it),
                ),
              )
            }
          />
        ))}
      </Group>
      <Button
        label={t('ai.gifts.add')}
        disabled={chosen.length === 0}
        onPress={add}
      />
    </>
  );
}

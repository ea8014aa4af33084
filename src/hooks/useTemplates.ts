import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { timestamp } from '../domain/basics/text/dates';
import { convertTemplate } from '../domain/templates/convertTemplate';
import { startingTemplates } from '../domain/templates/starting';
import type { Template } from '../domain/templates/template';
import { copyName } from '../domain/templates/templateEdits';
import { useStorage } from '../providers/services';
import { readTemplates, type StoredTemplates, writeTemplate } from '../storage/templates';
import { useSettings } from './useSettings';

const TEMPLATES_KEY = ['templates'];

function byName({ templates, unreadableIds }: StoredTemplates): StoredTemplates {
  return { templates: [...templates].sort((a, b) => a.name.localeCompare(b.name)), unreadableIds };
}

/** Read once. Every change patches the cache and the database together. */
export function useOwnTemplates(): UseQueryResult<StoredTemplates> {
  const storage = useStorage();
  return useQuery({
    queryKey: TEMPLATES_KEY,
    queryFn: () => readTemplates(storage),
    select: byName,
    // Edits already share what they leave alone, and this would copy every row that moves.
    structuralSharing: false,
  });
}

/** In the user's units, so that a copy holds the limits as they were shown. */
export function useStartingTemplates(): Template[] {
  const { units } = useSettings();
  return useMemo(
    () => startingTemplates.map((template) => convertTemplate(template, units)),
    [units],
  );
}

interface TemplateShelf {
  find(id: string): Template | undefined;
  nameForCopy(template: Template): string;
  save(template: Omit<Template, 'builtIn' | 'updatedAt'>): void;
  remove(id: string): void;
}

/** Changes the user's templates, once `useOwnTemplates` has read them. */
export function useTemplateShelf(): TemplateShelf {
  const storage = useStorage();
  const client = useQueryClient();
  return useMemo((): TemplateShelf => {
    const all = (): Template[] =>
      client.getQueryData<StoredTemplates>(TEMPLATES_KEY)?.templates ?? [];
    const put = (id: string, template: Template | null): void => {
      const others = all().filter((other) => other.id !== id);
      client.setQueryData<StoredTemplates>(TEMPLATES_KEY, (stored) => ({
        templates: template ? [...others, template] : others,
        unreadableIds: stored?.unreadableIds.filter((other) => other !== id) ?? [],
      }));
      writeTemplate(storage, id, template);
    };
    return {
      find: (id) => all().find((template) => template.id === id),
      nameForCopy(template) {
        const names = all().map(({ name }) => name);
        return copyName(template.name, names);
      },
      save(template) {
        const updatedAt = timestamp(storage.services.clock.now());
        put(template.id, { ...template, builtIn: false, updatedAt });
      },
      remove: (id) => put(id, null),
    };
  }, [storage, client]);
}

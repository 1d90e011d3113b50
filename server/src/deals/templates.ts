import type { SavedTemplate } from '@flipwright/core/api/deal-templates';
import { MAX_REHAB_TEMPLATES } from '@flipwright/core/deals';
import { and, eq, getTableColumns, ne } from 'drizzle-orm';
import type { Reader } from '../infra/database/database';
import { AppError, found, invalidField } from '../infra/errors';
import type { UserContext } from '../infra/http/route';
import { rehabTemplates } from './schema';

const { userId: ownerId, ...templateColumns } = getTableColumns(rehabTemplates);
const { id: templateId, name } = templateColumns;

export async function listTemplates(db: Reader, userId: string): Promise<SavedTemplate[]> {
  const templates = await db.select(templateColumns).from(rehabTemplates).where(eq(ownerId, userId));
  return templates.sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

export function saveTemplate({ db, user }: UserContext, template: SavedTemplate): Promise<SavedTemplate> {
  const isMine = eq(ownerId, user.id);
  return db.transaction(async (tx) => {
    const others = await tx
      .select({ name })
      .from(rehabTemplates)
      .where(and(isMine, ne(templateId, template.id)));
    if (others.some((other) => other.name === template.name))
      throw invalidField('name', 'You already have a template with this name.');
    if (others.length >= MAX_REHAB_TEMPLATES)
      throw new AppError('too_large', `You can keep ${MAX_REHAB_TEMPLATES} templates. Delete one to save another.`);
    const [saved] = await tx
      .insert(rehabTemplates)
      .values({ ...template, userId: user.id })
      .onConflictDoUpdate({ target: templateId, set: template, setWhere: isMine })
      .returning(templateColumns);
    return found(saved, 'template');
  });
}

export async function deleteTemplate({ db, user }: UserContext, { id }: { id: string }): Promise<void> {
  const isThisOne = and(eq(ownerId, user.id), eq(templateId, id));
  const [deleted] = await db.transaction(async (tx) => tx.delete(rehabTemplates).where(isThisOne).returning({ name }));
  found(deleted, 'template');
}

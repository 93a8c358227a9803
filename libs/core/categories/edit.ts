import { type Category, categorySchema } from '../../common/models/category';

export type NameProblem = 'required' | 'tooLong' | 'taken';

export type CategoryEdits = Partial<Pick<Category, 'name' | 'color'>>;

/** How a category is shown, which for a built-in one depends on the language. */
type ShownName = (category: Category) => string;

/** A name that was left as shown is not stored, so it goes on following the language. */
export function applyEdits(
  category: Category,
  edits: CategoryEdits,
  shownName: ShownName,
): Category {
  const typed = edits.name?.trim();
  const renamed = typed !== undefined && typed !== shownName(category);
  return {
    ...category,
    name: renamed ? typed : category.name,
    color: edits.color ?? category.color,
  };
}

export function nameProblem(
  category: Category,
  stored: Category[],
  shownName: ShownName,
): NameProblem | null {
  if (!categorySchema.shape.name.safeParse(category.name).success) {
    return category.name ? 'tooLong' : 'required';
  }
  const name = shownName(category).toLowerCase();
  const namesakes = stored.filter(
    other => shownName(other).toLowerCase() === name,
  );
  // A merge can bring two of one name, and each may keep it.
  return namesakes.length > 0 && namesakes.every(({ id }) => id !== category.id)
    ? 'taken'
    : null;
}

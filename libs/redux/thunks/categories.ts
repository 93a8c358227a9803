import type { Category } from '../../common/models/category';
import { categoryDeleted, categorySaved } from '../slices/categories';
import type { AppThunk } from '../types';

export const saveCategory =
  (category: Category): AppThunk<Promise<boolean>> =>
  (dispatch, _, { flush }) => {
    dispatch(categorySaved(category));
    return flush();
  };

/** Its events stay, without a category. */
export const deleteCategory =
  (id: string): AppThunk<Promise<boolean>> =>
  (dispatch, _, { services, flush }) => {
    dispatch(categoryDeleted({ id, now: services.system.now() }));
    return flush();
  };

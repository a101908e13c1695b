import type {
  FoodItem,
  InputMethod,
  Meal,
  MealItemInput,
  MealMethod,
  ParsedMealItem,
} from '@/api/generated/client.schemas';
import type { PhotoSubject } from '@/services/camera/camera.types';

export type LogMealParams =
  | {
      /** Overrides the last-used method. */
      method?: InputMethod;
      /** A saved meal to edit, or a draft to finish. */
      meal?: Meal;
      /** The photo of meal, while it waits in the write queue. */
      localPhotoUri?: string;
      /** The content of a new meal: a repeat, or a draft of the coach. */
      template?: { id?: string; items: MealItemInput[]; method: MealMethod; text?: string | null };
    }
  | undefined;

/** The input that produced a row. A new estimate replaces the rows of its own source only. */
export type RowSource = 'text' | 'photo' | 'menu' | 'manual';

export interface ItemRow {
  key: number;
  item: FoodItem;
  source: RowSource;
  /** Only selected rows are saved. Dishes of a scanned menu start unselected. */
  isSelected: boolean;
  /** The item as the server estimated it. */
  estimate?: ParsedMealItem;
  /** The same food in other measures, when it came from the food search. */
  portions?: FoodItem[];
}

export interface Photo {
  localUri?: string;
  photoUrl?: string;
}

export interface EstimateRequest {
  method: InputMethod;
  text: string;
  photo: Photo | null;
}

export type EstimateFailure =
  | 'offline'
  | 'timeout'
  | 'rate_limited'
  | 'unavailable'
  | 'unsupported_image'
  | 'no_items'
  | 'failed';

export type Page =
  | { name: 'input' }
  | { name: 'items' }
  | { name: 'consent' }
  /** With a row, the chosen food replaces that row's item. */
  | { name: 'search'; row?: ItemRow }
  /** Without a row, item is added to the meal. */
  | { name: 'item'; item: FoodItem; row?: ItemRow };

export interface MealForm {
  page: Page;
  /** The selected tab. */
  inputMethod: InputMethod;
  /** The method that is stored with the meal: the one that produced its first items. */
  method: MealMethod;
  eatenAt: Date;
  text: string;
  /** What the member wrote about the meal's photo. */
  hint: string;
  photos: Record<PhotoSubject, Photo | null>;
  rows: ItemRow[];
  note: string | null;
  failure: EstimateFailure | null;
}

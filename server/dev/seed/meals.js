import { saveSafeMeals } from '../../src/features/meals/mealService.js';

export async function seedMeals(write, demo) {
  await saveSafeMeals(write, demo.players.maya.id, [
    {
      timing: 'pre_match',
      title: 'Pancakes with strawberries',
      ingredients: ['pancakes', 'strawberries', 'maple syrup'],
    },
    {
      timing: 'between_matches',
      title: 'Banana and orange slices',
      ingredients: ['banana', 'orange', 'water', 'a pinch of salt'],
    },
    {
      timing: 'post_match',
      title: 'Salmon and sweet potato',
      ingredients: ['baked salmon', 'sweet potato', 'green beans', 'milk'],
    },
  ]);
}

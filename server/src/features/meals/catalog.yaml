# The meals that are suggested without a model, by timing. Age bands: young_child is under 5 and
# gets no choking hazard, child is 5 to 12, and teen is 13 or older.

pre_match:
  - title: Oatmeal with banana
    ageBands: [young_child, child, teen]
    ingredients: [rolled oats, milk, sliced banana, maple syrup]
  - title: Pancakes with strawberries
    ageBands: [young_child, child, teen]
    ingredients: [pancakes, sliced strawberries, maple syrup]
  - title: Scrambled eggs on toast
    ageBands: [young_child, child, teen]
    ingredients: [scrambled eggs, white toast, orange segments]
  - title: Pasta with tomato and chicken
    ageBands: [young_child, child, teen]
    ingredients: [pasta, passata, shredded chicken, olive oil]
  - title: Chicken and rice bowl
    ageBands: [young_child, child, teen]
    ingredients: [white rice, shredded chicken, steamed carrots, olive oil]
  - title: Baked potato with turkey
    ageBands: [young_child, child, teen]
    ingredients: [baked potato, sliced roast turkey, steamed green beans]
  - title: Cereal with milk and peaches
    ageBands: [young_child, child, teen]
    ingredients: [corn flakes, milk, sliced peaches]
  - title: Rice porridge with pear
    ageBands: [young_child, child, teen]
    ingredients: [white rice cooked in water, soft pear, cinnamon, maple syrup]
  - title: Sweet potato and chicken
    ageBands: [young_child, child, teen]
    ingredients: [baked sweet potato, shredded chicken, steamed zucchini]
  - title: Quinoa with blueberries
    ageBands: [young_child, child, teen]
    ingredients: [cooked quinoa, crushed blueberries, maple syrup]
  - title: Waffle with applesauce
    ageBands: [young_child, child]
    ingredients: [a small waffle, applesauce, a cup of milk]
  - title: Buttered noodles with peas
    ageBands: [young_child, child]
    ingredients: [a small bowl of egg noodles, butter, soft peas]
  - title: French toast with raspberries
    ageBands: [young_child, child]
    ingredients: [a slice of French toast, raspberries]
  - title: Turkey sandwich and an apple
    ageBands: [child, teen]
    ingredients: [white bread, sliced roast turkey, lettuce, an apple]
  - title: Bagel with peanut butter
    ageBands: [child, teen]
    ingredients: [a plain bagel, a thin smear of peanut butter, banana]
  - title: Yogurt with granola and berries
    ageBands: [child, teen]
    ingredients: [low-fat yogurt, granola, mixed berries]
  - title: Rice noodles with chicken
    ageBands: [child, teen]
    ingredients: [rice noodles, grilled chicken, cucumber, a squeeze of lime]
  - title: Turkey and rice with pineapple
    ageBands: [teen]
    ingredients: [a large bowl of jasmine rice, ground turkey, pineapple chunks]
  - title: Spaghetti with lean beef
    ageBands: [teen]
    ingredients: [a large plate of spaghetti, lean ground beef, passata, basil]
  - title: Eggs with potatoes and melon
    ageBands: [teen]
    ingredients: [two poached eggs, boiled potatoes, cantaloupe]

between_matches:
  - title: Banana and water
    ageBands: [young_child, child, teen]
    ingredients: [a ripe banana, water]
  - title: Orange wedges
    ageBands: [young_child, child, teen]
    ingredients: [orange wedges, water]
  - title: Watermelon with a pinch of salt
    ageBands: [young_child, child, teen]
    ingredients: [thinly sliced seedless watermelon, a pinch of salt, water]
  - title: Applesauce and graham crackers
    ageBands: [young_child, child, teen]
    ingredients: [an applesauce pouch, graham crackers, water]
  - title: Jam sandwich
    ageBands: [young_child, child, teen]
    ingredients: [white bread, strawberry jam, water]
  - title: Yogurt and strawberries
    ageBands: [young_child, child, teen]
    ingredients: [low-fat yogurt, sliced strawberries, water]
  - title: Sweet potato wedges
    ageBands: [young_child, child, teen]
    ingredients: [baked sweet potato wedges, a pinch of salt, water]
  - title: Salted rice and mango
    ageBands: [young_child, child, teen]
    ingredients: [sticky white rice, a pinch of salt, ripe mango, water]
  - title: Soft pear and blueberries
    ageBands: [young_child, child, teen]
    ingredients: [sliced ripe pear, halved blueberries, water]
  - title: Mini pancakes and peaches
    ageBands: [young_child, child]
    ingredients: [two mini pancakes, sliced peaches, water]
  - title: Banana bread and clementine
    ageBands: [young_child, child]
    ingredients: [a thin slice of banana bread, clementine segments, water]
  - title: Pretzels and grapes
    ageBands: [child, teen]
    ingredients: [a handful of pretzels, halved grapes, water]
  - title: Rice cakes with honey
    ageBands: [child, teen]
    ingredients: [plain rice cakes, honey, water]
  - title: Crackers and string cheese
    ageBands: [child, teen]
    ingredients: [plain crackers, string cheese, water]
  - title: Raisins and apple slices
    ageBands: [child, teen]
    ingredients: [a small box of raisins, apple slices, water]
  - title: Salted baby potatoes
    ageBands: [child, teen]
    ingredients: [boiled baby potatoes, a pinch of salt, water]
  - title: Pineapple and melon
    ageBands: [child, teen]
    ingredients: [pineapple chunks, honeydew melon, water]
  - title: Bagel with honey
    ageBands: [teen]
    ingredients: [a plain bagel, honey, water]
  - title: Turkey wrap
    ageBands: [teen]
    ingredients: [a flour tortilla, sliced roast turkey, cucumber, water]
  - title: Dates and a banana
    ageBands: [teen]
    ingredients: [three pitted dates, a banana, water]

post_match:
  - title: Chocolate milk and a banana
    ageBands: [young_child, child, teen]
    ingredients: [chocolate milk, a banana]
  - title: Salmon and sweet potato
    ageBands: [young_child, child, teen]
    ingredients: [boneless baked salmon, sweet potato, steamed green beans]
  - title: Spaghetti with beef and tomato
    ageBands: [young_child, child, teen]
    ingredients: [spaghetti, ground beef, passata, grated Parmesan]
  - title: Chicken with rice and broccoli
    ageBands: [young_child, child, teen]
    ingredients: [shredded chicken, white rice, steamed broccoli, olive oil]
  - title: Turkey and potatoes
    ageBands: [young_child, child, teen]
    ingredients: [sliced roast turkey, boiled potatoes, steamed carrots, olive oil]
  - title: Rice with black beans and avocado
    ageBands: [young_child, child, teen]
    ingredients: [white rice, soft black beans, avocado]
  - title: Yogurt with mango and oats
    ageBands: [young_child, child, teen]
    ingredients: [Greek yogurt, ripe mango, rolled oats]
  - title: Lentils with rice and spinach
    ageBands: [young_child, child, teen]
    ingredients: [red lentils, basmati rice, wilted spinach]
  - title: Omelet with toast
    ageBands: [young_child, child, teen]
    ingredients: [a cheese omelet, whole wheat toast, sliced tomato]
  - title: Beef and sweet potato
    ageBands: [young_child, child, teen]
    ingredients: [lean ground beef, baked sweet potato, steamed zucchini]
  - title: Macaroni and cheese with peas
    ageBands: [young_child, child]
    ingredients: [a small bowl of macaroni and cheese, soft peas]
  - title: Chicken quesadilla
    ageBands: [young_child, child]
    ingredients: [a small flour tortilla, shredded chicken, melted cheese, avocado]
  - title: Tuna sandwich and an orange
    ageBands: [child, teen]
    ingredients: [whole wheat bread, canned tuna, mayonnaise, an orange]
  - title: Egg fried rice
    ageBands: [child, teen]
    ingredients: [white rice, eggs, peas, soy sauce]
  - title: Pita with hummus and chicken
    ageBands: [child, teen]
    ingredients: [pita bread, hummus, grilled chicken, cucumber]
  - title: Pork with potatoes and apple
    ageBands: [child, teen]
    ingredients: [pork tenderloin, boiled potatoes, apple slices]
  - title: Quinoa with chickpeas
    ageBands: [child, teen]
    ingredients: [quinoa, chickpeas, cucumber, olive oil]
  - title: Chicken burrito bowl
    ageBands: [teen]
    ingredients: [a large bowl of rice, grilled chicken, pinto beans, sweetcorn, tomato]
  - title: Steak and baked potato
    ageBands: [teen]
    ingredients: [grilled steak, a large baked potato, steamed broccoli]
  - title: Tofu with noodles
    ageBands: [teen]
    ingredients: [firm tofu, a large bowl of rice noodles, bok choy, soy sauce]

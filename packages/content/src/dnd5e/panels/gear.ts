import { definePanels } from '../../toolkit/sources.ts';
import { formatEquipmentRows } from '../equipment/index.ts';

export const GEAR_PANELS = definePanels('Gear and money', [
  {
    name: 'Weapons',
    summary: 'Damage and price',
    icon: 'swords',
    markup: `
      ## Simple
      | Weapon | Damage | Price |
      ${formatEquipmentRows(({ subcategory }) => subcategory.startsWith('Simple'), ['damage', 'price'])}
      ## Martial
      | Weapon | Damage | Price |
      ${formatEquipmentRows(({ subcategory }) => subcategory.startsWith('Martial'), ['damage', 'price'])}`,
  },
  {
    name: 'Weapon properties',
    summary: 'Finesse, reach and the rest',
    icon: 'swords',
    markup: `
      | Property | Meaning |
      | Ammunition | Each attack spends a piece; loading needs a free hand |
      | Finesse | Use Strength or Dexterity for both rolls |
      | Heavy | Small creatures attack at disadvantage |
      | Light | Suits two-weapon fighting |
      | Loading | One shot per action, bonus action or reaction |
      | Reach | Adds 5 feet, also for opportunity attacks |
      | Thrown | Uses the same ability as in melee |
      | Two-handed | Needs both hands to attack |
      | Versatile | Uses the larger die in two hands |
      **Improvised** weapons deal 1d4 and are thrown 20/60. **Silvering** a weapon, or ten pieces of ammunition, costs 100 gp.`,
  },
  {
    name: 'Armor',
    summary: 'AC, price and donning',
    icon: 'shield',
    keywords: 'armour doff',
    markup: `
      | Armor | AC | Price |
      ${formatEquipmentRows(({ category }) => category === 'Armor', ['armorClass', 'price'])}
      Padded, scale mail, half plate and all heavy armor give disadvantage on Stealth. Without Strength 13 for chain mail, or 15 for splint and plate, speed drops 10 feet.
      Without proficiency, you cannot cast, and Strength and Dexterity rolls have disadvantage.
      | Kind | Put on | Take off |
      | Light | 1 minute | 1 minute |
      | Medium | 5 minutes | 1 minute |
      | Heavy | 10 minutes | 5 minutes |
      | Shield | 1 action | 1 action |`,
  },
  {
    name: 'Carrying capacity',
    summary: 'Strength × 15',
    icon: 'backpack',
    keywords: 'encumbrance weight',
    markup: `
      | Limit | Pounds |
      | Carry | Strength × 15 |
      | Push, drag or lift | Strength × 30 |
      Dragging more than you can carry cuts your speed to 5 feet. Double both limits for each size above Medium, and halve them for Tiny.
      ## Variant: encumbrance
      | Load over | Effect |
      | Strength × 5 | Speed −10 feet |
      | Strength × 10 | Speed −20 feet; disadvantage on Strength, Dexterity and Constitution rolls |`,
  },
  {
    name: 'Coins and selling',
    summary: 'Exchange rates',
    icon: 'coins',
    keywords: 'money currency',
    markup: `
      | Coin | Worth |
      | Platinum (pp) | 10 gp |
      | Gold (gp) | 10 sp |
      | Electrum (ep) | 5 sp |
      | Silver (sp) | 10 copper (cp) |
      Fifty coins weigh a pound.
      Undamaged gear sells for half its price, and monsters’ gear rarely sells at all. Gems, art and trade goods keep their full value. Beyond potions and scrolls, magic items need a very rich buyer.`,
  },
  {
    name: 'Food, lodging and lifestyle',
    summary: 'Prices by the day',
    icon: 'beer',
    keywords: 'inn tavern expenses ale',
    markup: `
      | Standard | Inn | Meals | All costs |
      | Squalid | 7 cp | 3 cp | 1 sp |
      | Poor | 1 sp | 6 cp | 2 sp |
      | Modest | 5 sp | 3 sp | 1 gp |
      | Comfortable | 8 sp | 5 sp | 2 gp |
      | Wealthy | 2 gp | 8 sp | 4 gp |
      | Aristocratic | 4 gp | 2 gp | 10+ gp |
      ## At the bar
      | Order | Price |
      | Ale, mug or gallon | 4 cp or 2 sp |
      | Common wine, pitcher | 2 sp |
      | Fine wine, bottle | 10 gp |
      | Bread | 2 cp |
      | Cheese | 1 sp |
      | Meat | 3 sp |
      | Banquet, per head | 10 gp |`,
  },
  {
    name: 'Services and hirelings',
    summary: 'Fares, wages and spells',
    icon: 'users',
    markup: `
      | Service | Price |
      | Untrained hireling | 2 sp a day |
      | Skilled hireling | 2 gp a day or more |
      | Messenger | 2 cp a mile |
      | Coach in a city | 1 cp |
      | Coach between towns | 3 cp a mile |
      | Ship’s passage | 1 sp a mile |
      | Road or gate toll | 1 cp |
      | A common spell of 1st or 2nd level | 10 to 50 gp, plus costly materials |
      For greater spells, a caster is more likely to want a favor than a fee.`,
  },
  {
    name: 'Trade goods',
    summary: 'From wheat to platinum',
    icon: 'store',
    keywords: 'livestock barter',
    markup: `
      Goods are by the pound, and cloth by the square yard.
      | Goods | Price |
      | Wheat | 1 cp |
      | Flour, a chicken | 2 cp |
      | Salt | 5 cp |
      | Iron, canvas | 1 sp |
      | Copper, cotton | 5 sp |
      | Ginger, a goat | 1 gp |
      | Cinnamon, pepper, a sheep | 2 gp |
      | Cloves, a pig | 3 gp |
      | Silver, linen | 5 gp |
      | Silk, a cow | 10 gp |
      | Saffron, an ox | 15 gp |
      | Gold | 50 gp |
      | Platinum | 500 gp |`,
  },
]);

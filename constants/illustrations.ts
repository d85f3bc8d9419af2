import alarmClock from '@/assets/images/illustrations/alarm-clock.webp';
import backpack from '@/assets/images/illustrations/backpack.webp';
import baguette from '@/assets/images/illustrations/baguette.webp';
import banana from '@/assets/images/illustrations/banana.webp';
import bandage from '@/assets/images/illustrations/bandage.webp';
import bathtub from '@/assets/images/illustrations/bathtub.webp';
import bellPepper from '@/assets/images/illustrations/bell-pepper.webp';
import bicycle from '@/assets/images/illustrations/bicycle.webp';
import books from '@/assets/images/illustrations/books.webp';
import broccoli from '@/assets/images/illustrations/broccoli.webp';
import bullseye from '@/assets/images/illustrations/bullseye.webp';
import calendar from '@/assets/images/illustrations/calendar.webp';
import camera from '@/assets/images/illustrations/camera.webp';
import clover from '@/assets/images/illustrations/clover.webp';
import compass from '@/assets/images/illustrations/compass.webp';
import computerMouse from '@/assets/images/illustrations/computer-mouse.webp';
import construction from '@/assets/images/illustrations/construction.webp';
import couch from '@/assets/images/illustrations/couch.webp';
import crescentMoon from '@/assets/images/illustrations/crescent-moon.webp';
import crown from '@/assets/images/illustrations/crown.webp';
import crystalBall from '@/assets/images/illustrations/crystal-ball.webp';
import cucumber from '@/assets/images/illustrations/cucumber.webp';
import dash from '@/assets/images/illustrations/dash.webp';
import dog from '@/assets/images/illustrations/dog.webp';
import electricPlug from '@/assets/images/illustrations/electric-plug.webp';
import fire from '@/assets/images/illustrations/fire.webp';
import floppyDisk from '@/assets/images/illustrations/floppy-disk.webp';
import fryingPan from '@/assets/images/illustrations/frying-pan.webp';
import gem from '@/assets/images/illustrations/gem.webp';
import gift from '@/assets/images/illustrations/gift.webp';
import glowingStar from '@/assets/images/illustrations/glowing-star.webp';
import graduationCap from '@/assets/images/illustrations/graduation-cap.webp';
import guitar from '@/assets/images/illustrations/guitar.webp';
import hundredPoints from '@/assets/images/illustrations/hundred-points.webp';
import jeans from '@/assets/images/illustrations/jeans.webp';
import keyboard from '@/assets/images/illustrations/keyboard.webp';
import laptop from '@/assets/images/illustrations/laptop.webp';
import lemon from '@/assets/images/illustrations/lemon.webp';
import lightning from '@/assets/images/illustrations/lightning.webp';
import lotionBottle from '@/assets/images/illustrations/lotion-bottle.webp';
import magicWand from '@/assets/images/illustrations/magic-wand.webp';
import magnifyingGlass from '@/assets/images/illustrations/magnifying-glass.webp';
import medal from '@/assets/images/illustrations/medal.webp';
import mug from '@/assets/images/illustrations/mug.webp';
import museum from '@/assets/images/illustrations/museum.webp';
import openBook from '@/assets/images/illustrations/open-book.webp';
import orange from '@/assets/images/illustrations/orange.webp';
import packageBox from '@/assets/images/illustrations/package.webp';
import partyPopper from '@/assets/images/illustrations/party-popper.webp';
import pen from '@/assets/images/illustrations/pen.webp';
import pencil from '@/assets/images/illustrations/pencil.webp';
import pineapple from '@/assets/images/illustrations/pineapple.webp';
import pizza from '@/assets/images/illustrations/pizza.webp';
import pottedPlant from '@/assets/images/illustrations/potted-plant.webp';
import purse from '@/assets/images/illustrations/purse.webp';
import rainbow from '@/assets/images/illustrations/rainbow.webp';
import rocket from '@/assets/images/illustrations/rocket.webp';
import roundPushpin from '@/assets/images/illustrations/round-pushpin.webp';
import ruler from '@/assets/images/illustrations/ruler.webp';
import sandal from '@/assets/images/illustrations/sandal.webp';
import scooter from '@/assets/images/illustrations/scooter.webp';
import screwdriver from '@/assets/images/illustrations/screwdriver.webp';
import seedling from '@/assets/images/illustrations/seedling.webp';
import shoppingCart from '@/assets/images/illustrations/shopping-cart.webp';
import sneaker from '@/assets/images/illustrations/sneaker.webp';
import soccerBall from '@/assets/images/illustrations/soccer-ball.webp';
import socks from '@/assets/images/illustrations/socks.webp';
import sparkles from '@/assets/images/illustrations/sparkles.webp';
import tShirt from '@/assets/images/illustrations/t-shirt.webp';
import taxi from '@/assets/images/illustrations/taxi.webp';
import teddyBear from '@/assets/images/illustrations/teddy-bear.webp';
import television from '@/assets/images/illustrations/television.webp';
import toiletPaper from '@/assets/images/illustrations/toilet-paper.webp';
import trafficLight from '@/assets/images/illustrations/traffic-light.webp';
import train from '@/assets/images/illustrations/train.webp';
import tree from '@/assets/images/illustrations/tree.webp';
import trophy from '@/assets/images/illustrations/trophy.webp';
import tropicalFish from '@/assets/images/illustrations/tropical-fish.webp';
import umbrella from '@/assets/images/illustrations/umbrella.webp';
import wastebasket from '@/assets/images/illustrations/wastebasket.webp';
import worldMap from '@/assets/images/illustrations/world-map.webp';
import zebra from '@/assets/images/illustrations/zebra.webp';
import type { IllustrationName } from '@/constants/illustrationNames';

export const ILLUSTRATIONS = {
  alarmClock,
  backpack,
  baguette,
  banana,
  bandage,
  bathtub,
  bellPepper,
  bicycle,
  books,
  broccoli,
  bullseye,
  calendar,
  camera,
  clover,
  compass,
  computerMouse,
  construction,
  couch,
  crescentMoon,
  crown,
  crystalBall,
  cucumber,
  dash,
  dog,
  electricPlug,
  fire,
  floppyDisk,
  fryingPan,
  gem,
  gift,
  glowingStar,
  graduationCap,
  guitar,
  hundredPoints,
  jeans,
  keyboard,
  laptop,
  lemon,
  lightning,
  lotionBottle,
  magicWand,
  magnifyingGlass,
  medal,
  mug,
  museum,
  openBook,
  orange,
  package: packageBox,
  partyPopper,
  pen,
  pencil,
  pineapple,
  pizza,
  pottedPlant,
  purse,
  rainbow,
  rocket,
  roundPushpin,
  ruler,
  sandal,
  scooter,
  screwdriver,
  seedling,
  shoppingCart,
  sneaker,
  soccerBall,
  socks,
  sparkles,
  taxi,
  teddyBear,
  television,
  toiletPaper,
  trafficLight,
  train,
  tree,
  trophy,
  tropicalFish,
  tShirt,
  umbrella,
  wastebasket,
  worldMap,
  zebra,
} satisfies Record<IllustrationName, number>;

import { z } from 'zod';

import { type Horse, horseInputSchema } from '../horses/horse';
import { type StableProfile, stableProfileSchema } from '../settings/settings';

const horseShape = horseInputSchema.shape;
const sellerShape = stableProfileSchema.shape;

/** The horse and seller as they were when the contract was saved. */
export const contractSnapshotSchema = z.object({
  horseName: horseShape.name,
  horseSex: horseShape.sex,
  horseIsFoal: horseShape.isFoal,
  horseBreedCode: horseShape.breedCode,
  horseColour: horseShape.colour,
  horseBirthDate: horseShape.birthDate,
  horseMicrochip: horseShape.microchip,
  horseRegistrationNo: horseShape.registrationNo,
  horseSireName: horseShape.sireName,
  horseDamName: horseShape.damName,
  sellerStableName: sellerShape.stableName,
  sellerOwnerName: sellerShape.ownerName,
  sellerAddress: sellerShape.address,
  sellerContact: sellerShape.contact,
  sellerTaxNumber: sellerShape.taxNumber,
  sellerBankAccount: sellerShape.bankAccount,
});
export type ContractSnapshot = z.infer<typeof contractSnapshotSchema>;

export type HorseIdentity = Pick<
  Horse,
  | 'name'
  | 'sex'
  | 'isFoal'
  | 'breedCode'
  | 'colour'
  | 'birthDate'
  | 'microchip'
  | 'registrationNo'
  | 'sireName'
  | 'damName'
>;

/** `horse` must hold the names of its linked parents, as a `HorseDetail` does. */
export function createContractSnapshot(horse: HorseIdentity, seller: StableProfile): ContractSnapshot {
  return {
    horseName: horse.name,
    horseSex: horse.sex,
    horseIsFoal: horse.isFoal,
    horseBreedCode: horse.breedCode,
    horseColour: horse.colour,
    horseBirthDate: horse.birthDate,
    horseMicrochip: horse.microchip,
    horseRegistrationNo: horse.registrationNo,
    horseSireName: horse.sireName,
    horseDamName: horse.damName,
    sellerStableName: seller.stableName,
    sellerOwnerName: seller.ownerName,
    sellerAddress: seller.address,
    sellerContact: seller.contact,
    sellerTaxNumber: seller.taxNumber,
    sellerBankAccount: seller.bankAccount,
  };
}

/** Returns the stored horse in the shape that the horse label functions take. */
export function getSnapshotHorse(snapshot: ContractSnapshot): HorseIdentity {
  return {
    name: snapshot.horseName,
    sex: snapshot.horseSex,
    isFoal: snapshot.horseIsFoal,
    breedCode: snapshot.horseBreedCode,
    colour: snapshot.horseColour,
    birthDate: snapshot.horseBirthDate,
    microchip: snapshot.horseMicrochip,
    registrationNo: snapshot.horseRegistrationNo,
    sireName: snapshot.horseSireName,
    damName: snapshot.horseDamName,
  };
}

export function areSnapshotsEqual(first: ContractSnapshot, second: ContractSnapshot): boolean {
  return contractSnapshotSchema.keyof().options.every((column) => first[column] === second[column]);
}

import { z } from 'zod';
import { eligibilitySchema, lenderSchema, loanProductSchema, productInputSchema, scenarioSchema } from '../loans';
import { byId, defineEndpoint, noInput } from './endpoint';

const productList = z.object({ products: z.array(loanProductSchema) });

export const listProducts = defineEndpoint({
  method: 'get',
  path: '/loan-products',
  summary: 'The loan products on offer',
  access: 'signedIn',
  input: noInput,
  output: productList,
});

export const checkEligibility = defineEndpoint({
  method: 'post',
  onlyReads: true,
  path: '/eligibility',
  summary: 'Eligibility, maximum loan and costs for each product on offer',
  access: 'signedIn',
  input: scenarioSchema,
  output: z.object({ results: z.array(eligibilitySchema.extend({ product: loanProductSchema })) }),
});

export const listAllProducts = defineEndpoint({
  method: 'get',
  path: '/staff/loan-products',
  summary: 'Every loan product, inactive ones included',
  access: 'staff',
  input: noInput,
  output: productList,
});

export const saveProduct = defineEndpoint({
  method: 'put',
  path: '/staff/loan-products/{id}',
  summary: 'Add or change a product. The caller picks the id; an outdated baseVersion gets 409',
  access: 'admin',
  input: byId.extend({ product: productInputSchema, baseVersion: z.int().min(0).default(0) }),
  output: loanProductSchema,
});

export const getLender = defineEndpoint({
  method: 'get',
  path: '/lender',
  summary: "The lender's name, address and regulator, once an admin has entered them",
  access: 'signedIn',
  input: noInput,
  output: z.object({ lender: lenderSchema.nullable() }),
});

export const saveLender = defineEndpoint({
  method: 'put',
  path: '/staff/lender',
  summary: "Enter the lender's details for letters and notices",
  access: 'admin',
  input: lenderSchema,
  output: lenderSchema,
});

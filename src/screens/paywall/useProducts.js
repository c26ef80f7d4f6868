import {useCallback, useEffect, useState} from 'react';
import {PLANS} from '../../domain/planText';
import {useServices} from '../../hooks/useServices';
import {withTimeout} from '../../store/promises';

const PRODUCTS_TIMEOUT_MS = 15000;
const LOADING_STATE = {status: 'loading', products: []};

/** `status` is 'loading', 'loaded' or 'unavailable'. */
export function useProducts() {
  const {billing} = useServices();
  const [state, setState] = useState(LOADING_STATE);

  const loadProducts = useCallback(async () => {
    setState(LOADING_STATE);
    const storeProducts = await withTimeout(
      billing.getProducts(),
      PRODUCTS_TIMEOUT_MS,
    ).catch(() => []);
    const products = Object.keys(PLANS).flatMap(plan =>
      storeProducts.filter(product => product.plan === plan),
    );
    setState({
      status: products.length > 0 ? 'loaded' : 'unavailable',
      products,
    });
  }, [billing]);

  useEffect(() => {
    loadProducts();
  }, [loadProducts]);

  return {...state, loadProducts};
}

package httpserver

import (
	"context"

	"moyna/server/internal/api"
)

func (h handlers) GetSubscription(
	ctx context.Context, _ api.GetSubscriptionRequestObject,
) (api.GetSubscriptionResponseObject, error) {
	current, err := h.Subscriptions.Get(ctx, getCaller(ctx).User.ID)
	return api.GetSubscription200JSONResponse{SubscriptionResultJSONResponse: api.SubscriptionResultJSONResponse(current)}, err
}

func (h handlers) VerifyPurchase(
	ctx context.Context, request api.VerifyPurchaseRequestObject,
) (api.VerifyPurchaseResponseObject, error) {
	current, err := h.Subscriptions.ClaimPurchase(ctx, getCaller(ctx).User.ID, *request.Body)
	return api.VerifyPurchase200JSONResponse{SubscriptionResultJSONResponse: api.SubscriptionResultJSONResponse(current)}, err
}

func (h handlers) ReceiveGoogleNotification(
	ctx context.Context, request api.ReceiveGoogleNotificationRequestObject,
) (api.ReceiveGoogleNotificationResponseObject, error) {
	var authorization string
	if request.Params.Authorization != nil {
		authorization = *request.Params.Authorization
	}
	err := h.Subscriptions.HandleNotification(ctx, api.PurchaseRequestStoreGoogle, authorization, request.Body.Message.Data)
	return api.ReceiveGoogleNotification204Response{}, err
}

func (h handlers) ReceiveAppleNotification(
	ctx context.Context, request api.ReceiveAppleNotificationRequestObject,
) (api.ReceiveAppleNotificationResponseObject, error) {
	err := h.Subscriptions.HandleNotification(ctx, api.PurchaseRequestStoreApple, "", request.Body.SignedPayload)
	return api.ReceiveAppleNotification204Response{}, err
}
